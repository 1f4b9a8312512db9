import { useRef, useState } from 'react';
import { Stack } from '../ui/Stack.js';
import { Dialogs } from './Dialogs.js';
import { Sheets } from './Sheets.js';
import { Toasts } from './Toasts.js';
import { ModalCountContext } from './useModal.js';

/** Above the screens lie sheets, then dialogs, then toasts. */
export function Overlays({ children }) {
  const modalCount = useRef(0);
  const [isCovered, setIsCovered] = useState(false);
  function countModals(change) {
    modalCount.current += change;
    setIsCovered(modalCount.current > 0);
  }
  return (
    <ModalCountContext value={countModals}>
      <Toasts>
        <Dialogs>
          <Sheets>
            {/* A phone would make this view only while it is hidden, and move every screen into it. */}
            <Stack grow gap={0} collapsable={false} aria-hidden={isCovered}>
              {children}
            </Stack>
          </Sheets>
        </Dialogs>
      </Toasts>
    </ModalCountContext>
  );
}
