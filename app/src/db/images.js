import { imageStatement } from './changeStatements.js';

/** Images that wait to be uploaded, and this phone's copy of the avatar. */
export const imagesIn = ({ query, batch }) => ({
  read: async id => (await query('SELECT * FROM images WHERE id = ?', [id]))[0],
  list: state => query('SELECT id, purpose FROM images WHERE state = ? ORDER BY rowid', [state]),
  keepCopy: image => batch([imageStatement(image, 'sent')]),

  mark: (id, state) =>
    batch([
      ['UPDATE images SET state = ? WHERE id = ?', [state, id]],
      ["DELETE FROM images WHERE state = 'sent' AND purpose <> 'avatar'", []],
    ]),

  requeueRefused: () => batch([["UPDATE images SET state = 'unsent' WHERE state = 'refused'", []]]),
  removeAll: (purpose, keptId = null) =>
    batch([['DELETE FROM images WHERE purpose = ? AND id IS NOT ?', [purpose, keptId]]]),
});
