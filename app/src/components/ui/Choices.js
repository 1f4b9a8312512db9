import { xor } from 'es-toolkit';
import { View } from 'react-native';
import { Touchable } from './Touchable.js';

/**
 * One choice among `options` (`{value, name?, disabled?}`, with `name` read aloud), or several
 * where `value` is an array. `optionStyle(chosen)` and `children(option, chosen)` give the look.
 */
export function Choices({ label, options, value, onChange, style, optionStyle, children }) {
  const several = Array.isArray(value);
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={label} style={style}>
      {options.map(option => {
        const chosen = !option.disabled && [value].flat().includes(option.value);
        return (
          <Touchable
            key={option.value}
            role={several ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            aria-label={option.name}
            disabled={option.disabled}
            onPress={() => onChange(several ? xor(value, [option.value]) : option.value)}
            style={optionStyle(chosen)}
          >
            {children(option, chosen)}
          </Touchable>
        );
      })}
    </View>
  );
}
