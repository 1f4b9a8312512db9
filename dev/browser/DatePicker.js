const FRAME = { position: 'relative' };
const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own picker, lying unseen over the field. */
export function DatePicker({ mode, label, value, min, max, onChange, children }) {
  return (
    <div style={FRAME}>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={min}
        max={max}
        onClick={event => event.target.showPicker()}
        onChange={event => event.target.value && onChange(event.target.value)}
        style={COVER}
      />
    </div>
  );
}
