import { attempt } from 'es-toolkit';
import { useSelector } from 'react-redux';

const hasSameFacts = (a, b) => a.records === b.records && a.device === b.device;

/** `[refusal, result]` of `preview(state, wish)`, which plans a season and so runs only on news. */
export function usePreview(preview, wish) {
  const { state } = useSelector(
    whole => ({ state: whole }),
    (last, next) => hasSameFacts(last.state, next.state),
  );
  return wish ? attempt(() => preview(state, wish)) : [];
}
