import { useState } from 'react';
import { OptionCard, Row, Sheet, Stack } from '../../components/ui/index.js';

/** Shows the chosen one of `options` (`{value, title, detail?}`), and opens a sheet of them all. */
export function ChoiceRow({ icon, title, options, value, onChange }) {
  const [isOpen, setOpen] = useState(false);

  function choose(option) {
    setOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <Row
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Stack gap={8} role="radiogroup" aria-label={title}>
            {options.map(option => (
              <OptionCard
                key={option.title}
                title={option.title}
                detail={option.detail}
                chosen={option.value === value}
                onPress={() => choose(option)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
