import { useState } from 'react';
import { useColors } from '../../theme/index.js';
import { Group } from './Group.js';
import { Icon } from './Icon.js';
import { ChevronDown, ChevronUp } from './icons.js';
import { Row } from './Row.js';

/** A row that unfolds its children. `demandsAttention` unfolds them, as for an error inside. */
export function Disclosure({ demandsAttention, children, ...row }) {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  if (demandsAttention && !open) setOpen(true);
  return (
    <>
      <Group>
        <Row {...row} aria-expanded={open} chevron={false} onPress={() => setOpen(!open)}>
          <Icon of={open ? ChevronUp : ChevronDown} size={18} color={colors.secondText} />
        </Row>
      </Group>
      {open && children}
    </>
  );
}
