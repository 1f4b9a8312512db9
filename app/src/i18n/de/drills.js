export default {
  drills: {
    walk: 'Geh zügig und aufrecht und lass die Arme schwingen. Das gehört zum Training, also kürze es nicht ab.',
    jog: 'Lauf so langsam, dass du dich unterhalten könntest, auch wenn das kaum schneller ist als Gehen. Mach kurze, leise Schritte.',
    strides:
      'Werde gleichmäßig schneller, halte das Tempo ein paar Sekunden und lass dann auslaufen. Es ist kein Sprint, Gesicht und Schultern bleiben locker.',
    quickFeet:
      'Mach mehr Schritte als sonst, ohne schneller zu laufen. Jeder Fuß landet unter der Hüfte, nicht davor.',
    hill: 'Lauf aufrecht, mit kurzen Schritten und kräftigem Armeinsatz hinauf. Geh nach Gefühl, denn du bist langsamer als im Flachen.',
    highCadence:
      'Wähl einen leichten Gang und tritt 100 bis 110 Umdrehungen pro Minute. Ohne Sensor zählst du ein Knie: Es hebt sich 17- oder 18-mal in zehn Sekunden.',
    lowCadence:
      'Wähl einen schweren Gang, bleib sitzen und tritt etwa eine Umdrehung pro Sekunde. Schalte leichter, wenn die Knie schmerzen.',
    cornering:
      'Brems abseits des Verkehrs vor der Kurve und lass beim Einlenken los. Das äußere Pedal steht unten, der Blick geht zum Ausgang.',
    bottle:
      'Nimm auf gerader, leerer Straße die Flasche, trink und steck sie zurück. Tritt dabei weiter und schau nach vorn.',
    sprint:
      'Geh auf freier Straße aus dem Sattel und tritt, so hart du kannst. Halte den Lenker fest und schau nach vorn.',
    aero: 'Fahr tief wie im Rennen, mit gebeugten Ellbogen oder auf dem Auflieger. Bei Verkehr und in Kurven gehören die Hände an die Bremsen.',
    climb:
      'Bleib im Sattel, mit ruhigem Oberkörper und gleichmäßigem Druck. Ohne Berg helfen ein schwerer Gang oder Gegenwind.',
    bubbles:
      'Atme im flachen Wasser durch den Mund ein, tauch das Gesicht ein und blubbere langsam aus. Wiederhole das ruhig beim Gehen oder mit Beinschlag.',
    backKick:
      'Leg dich auf den Rücken, die Ohren im Wasser, die Hüfte hoch. Schlag sanft mit langen Beinen, wenn du magst mit einem Brett vor der Brust.',
    glide:
      'Stoß dich mit dem Gesicht im Wasser und gestreckten Armen ab. Wirst du langsamer, beginnt der Beinschlag, und zum Atmen stehst du auf oder drehst dich.',
    relaxed:
      'Schwimm die Lage, die dir am leichtesten fällt, so langsam du willst. Halte an der Wand an, wann immer du es brauchst.',
    kick: 'Halte ein Brett mit gestreckten Armen und schwimm nur mit den Beinen. Schlag klein aus der Hüfte, mit lockeren Füßen.',
    sideKick:
      'Lieg auf der Seite, der untere Arm zeigt nach vorn, der obere liegt an der Hüfte. Schau nach unten, dreh zum Atmen den Kopf und wechsle jede Bahn die Seite.',
    catchUp:
      'Schwimm Kraul, aber lass eine Hand vorn liegen, bis die andere neben ihr ankommt. So lernst du einen langen, ruhigen Zug.',
    singleArm:
      'Lass einen Arm vorn gestreckt und zieh nur mit dem anderen. Atme zur arbeitenden Seite und wechsle jede Bahn.',
    sixKickSwitch:
      'Mach sechs Beinschläge in Seitenlage und roll dann mit einem Zug auf die andere Seite. Dreh Hüfte und Schultern gemeinsam.',
    scull:
      'Lieg auf dem Bauch, die Arme vorn, und wisch mit den Händen nach außen und innen, als würdest du Sand glätten. Du kommst kaum voran: Es geht darum, den Druck an den Handflächen zu spüren.',
    fist: 'Schwimm Kraul mit geschlossenen Händen. Beug den Ellbogen früh, damit der Unterarm das Wasser nach hinten drückt.',
    fingertipDrag:
      'Lass die Fingerspitzen über das Wasser streifen, wenn der Arm nach vorn kommt. So bleibt der Ellbogen hoch und der Arm locker.',
    otherStroke:
      'Schwimm ruhig Rücken oder Brust, wie du magst. Der Wechsel entlastet die Muskeln, die du beim Kraulen brauchst.',
    countStrokes:
      'Zähl auf einer Bahn jedes Eintauchen einer Hand. Versuch die Zahl zu halten oder um eins zu senken, ohne langsamer zu werden.',
    pull: 'Klemm einen Pullbuoy, einen kleinen Auftriebskörper, zwischen die Oberschenkel und lass die Beine ruhen. Er hebt sie an, sodass du auf die Arme achten kannst.',
    bilateral:
      'Atme bei jedem dritten Armzug ein, also abwechselnd links und rechts. Dazwischen atmest du ins Wasser aus.',
    negativeSplit:
      'Schwimm die erste Hälfte jeder Wiederholung verhalten und die zweite etwas schneller. Wenige Sekunden Unterschied genügen.',
    build:
      'Beginn jede Wiederholung locker und werde bis zur Wand stetig schneller. Der Zug bleibt am Ende so lang wie am Anfang.',
    headUp:
      'Schwimm sechs Züge mit dem Gesicht über Wasser und den Rest der Bahn normal. Schlag kräftiger mit den Beinen, solange der Kopf oben ist.',
    buoyTurn:
      'Wende kurz vor der Wand, ohne sie zu berühren, wie an einer Boje. Mach kurze Züge und prüf vorher, ob die Bahn frei ist.',
    sighting:
      'Heb alle sechs bis zehn Züge nur die Augen, such ein Ziel und atme dann zur Seite. So schwimmst du auch ohne Linie geradeaus.',
    deepStart:
      'Treib aufrecht mit Abstand zur Wand, kipp nach vorn und starte mit kräftigen Beinen und schnellen Zügen. Viele Rennen beginnen so.',
    mobility:
      'Kreise Arme, Hüfte und Füße und schwing jedes Bein sanft. Geh jedes Mal etwas weiter, aber nie in den Schmerz.',
    squat:
      'Stell die Füße schulterbreit, setz dich wie auf einen Stuhl und steh wieder auf. Die Fersen bleiben unten, die Knie zeigen in Richtung der Zehen.',
    pushUp:
      'Senk mit geradem Körper die Brust zum Boden und drück dich wieder hoch. Setz die Knie ab, wenn die Hüfte durchhängt.',
    gluteBridge:
      'Lieg mit gebeugten Knien auf dem Rücken und heb die Hüfte, bis Knie und Schultern eine Linie bilden. Spann das Gesäß an und senk langsam ab.',
    row: 'Beug dich mit geradem Rücken vor und zieh Band oder Gewicht zu den Rippen. Der Ellbogen führt, dann lässt du langsam nach.',
    plank:
      'Stütz dich auf Unterarme und Zehen, gerade von Kopf bis Ferse. Atme weiter und setz die Knie ab, bevor der Rücken durchhängt.',
    splitSquat:
      'Steh im großen Schritt und senk das hintere Knie zum Boden. Drück dich über den vorderen Fuß hoch und wechsle nach der Hälfte.',
    singleLegDeadlift:
      'Steh auf einem Bein und kipp aus der Hüfte nach vorn, während sich das andere hinten hebt. Halte den Rücken gerade und wechsle nach der Hälfte.',
    stepUp:
      'Setz den ganzen Fuß auf eine feste Stufe und steig hoch, ohne dich vom Boden abzudrücken. Komm langsam herunter und wechsle nach der Hälfte.',
    calfRaise:
      'Heb dich auf die Zehen und senk dich in drei Sekunden wieder ab. Eine Hand an der Wand gibt Halt.',
    sidePlank:
      'Stütz dich seitlich auf einen Unterarm und heb die Hüfte, bis der Körper gerade ist. Wechsle nach der Hälfte die Seite.',
    bandPullApart:
      'Halte ein Band mit gestreckten Armen vor der Brust und zieh die Hände auseinander. Die Schulterblätter gehen zusammen, nicht nach oben.',
    birdDog:
      'Streck im Vierfüßlerstand einen Arm und das Gegenbein aus. Halte die Hüfte gerade, bleib kurz so und wechsle.',
    deadBug:
      'Lieg auf dem Rücken, Arme und gebeugte Knie in der Luft, und senk einen Arm und das Gegenbein. Der untere Rücken bleibt am Boden, die Seiten wechseln sich ab.',
  },
};
