export const brick = {
  brickEasy: {
    title: 'Lockeres Koppeln',
    purpose: 'Deine Beine lernen, direkt nach dem Radfahren zu laufen.',
    cues: 'Stell die Laufschuhe vorher bereit. Die schweren Beine vergehen nach ein paar Minuten.',
  },
  brickQuickFeet: {
    title: 'Koppeln mit Frequenz',
    purpose: 'Schnelles Treten am Ende der Fahrt hilft dir, mit flinken Schritten loszulaufen.',
    cues: 'Kurble am Ende im leichten Gang und lauf mit kurzen, schnellen Schritten los.',
  },
  brickTempo: {
    title: 'Koppeln mit Tempo',
    purpose: 'Übt den Wechsel unter Belastung.',
    cues: 'Wechsle zügig. Prüfe früh dein Tempo, denn es ist meist höher als gefühlt.',
  },
  brickRehearsal: {
    title: 'Generalprobe',
    purpose: 'Zeigt, ob Tempo und Essen auf dem Rad dir genug Kraft zum Laufen lassen.',
    cues: 'Kleidung, Frühstück und Verpflegung wie im Rennen. Bricht der Lauf ein, plane ein ruhigeres Radtempo.',
  },
  brickRacePace: {
    title: 'Koppeln im Renntempo',
    purpose: 'Näher kommt das Training dem Rennen nicht.',
    cues: 'Bau einen Wechselplatz auf und stopp die Zeit. Finde dein Lauftempo in der ersten Minute.',
  },
  brickMiniRace: {
    title: 'Rennen im Kleinen',
    purpose: 'Das Renntempo geht ohne Pause vom Ende der Radfahrt in den Lauf über.',
    cues: 'Trag deine Wettkampfkleidung. Trink vor dem Absteigen und lauf binnen zwei Minuten los.',
  },
  brickRegular: {
    title: 'Feste Ausfahrt mit Lauf',
    purpose: 'Deine wöchentliche Ausfahrt, direkt danach ein kurzer Lauf.',
    cues: 'Fahr mit deiner Gruppe, etwa in dieser Intensität. Stell die Laufschuhe an die Tür.',
  },
  brickRunWalk: {
    title: 'Rad, dann Laufen und Gehen',
    purpose: 'Ein paar sanfte Minuten zu Fuß geben deinen Beinen einen zweiten Laufreiz.',
    cues: 'Wechsle die Schuhe und geh, bis sich die Beine normal anfühlen. Trab dann ganz langsam.',
  },
};
