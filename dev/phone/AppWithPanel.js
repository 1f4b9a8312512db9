import { use, useEffect, useState } from 'react';
import { DevSettings, Modal } from 'react-native';
import { App } from '../../app/App.js';
import { DevPanel } from '../panel/DevPanel.js';

export function AppWithPanel({ starting }) {
  const runtime = use(starting);
  const [isOpen, setOpen] = useState(false);
  useEffect(() => DevSettings.addMenuItem('Tercet dev panel', () => setOpen(true)), []);
  return (
    <>
      <App runtime={runtime} />
      <Modal
        visible={isOpen}
        presentationStyle="pageSheet"
        animationType="slide"
        onRequestClose={() => setOpen(false)}
      >
        <DevPanel runtime={runtime} />
      </Modal>
    </>
  );
}
