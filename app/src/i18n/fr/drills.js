export default {
  drills: {
    walk: 'Marchez d’un bon pas, le buste droit, en balançant les bras. Cela fait partie de l’entraînement\u00a0: ne l’écourtez pas.',
    jog: 'Courez assez lentement pour tenir une conversation, même si c’est à peine plus vite qu’en marchant. Faites de petits pas silencieux.',
    strides:
      'Accélérez en douceur jusqu’à courir vite, tenez quelques secondes, puis relâchez. Ce n’est pas un sprint\u00a0: gardez le visage et les épaules détendus.',
    quickFeet:
      'Faites plus de pas que d’habitude sans courir plus vite. Chaque pied se pose sous les hanches, pas devant.',
    hill: 'Montez à petits pas, le buste droit, en vous aidant des bras. Fiez-vous à l’effort, car l’allure sera plus lente que sur le plat.',
    highCadence:
      'Prenez un petit braquet et tournez les jambes 100 à 110 fois par minute. Sans capteur, comptez un genou\u00a0: il monte 17 ou 18 fois en dix secondes.',
    lowCadence:
      'Prenez un grand braquet, restez en selle et faites environ un tour de pédale par seconde. Allégez si vos genoux font mal.',
    cornering:
      'À l’écart du trafic, freinez avant le virage et relâchez en y entrant. Gardez la pédale extérieure en bas et regardez la sortie.',
    bottle:
      'Sur une route droite et déserte, prenez le bidon, buvez et rangez-le. Continuez de pédaler, le regard devant.',
    sprint:
      'Sur une route dégagée, levez-vous de la selle et pédalez de toutes vos forces. Tenez bien le guidon et regardez devant.',
    aero: 'Roulez bas, comme en course, coudes pliés ou sur le prolongateur. Redressez-vous, mains aux freins, dans le trafic et les virages.',
    climb:
      'Restez en selle, le buste immobile, avec un appui régulier sur les pédales. Sans côte, prenez un plus grand braquet ou le vent de face.',
    bubbles:
      'Là où vous avez pied, inspirez par la bouche, mettez le visage dans l’eau et soufflez lentement. Répétez calmement en marchant ou en battant des jambes.',
    backKick:
      'Allongez-vous sur le dos, les oreilles dans l’eau et les hanches hautes. Battez doucement des jambes, une planche contre vous si besoin.',
    glide:
      'Poussez sur le mur, visage dans l’eau, bras tendus devant. En ralentissant, battez des jambes, puis levez-vous ou tournez-vous pour respirer.',
    relaxed:
      'Nagez la nage qui vous est la plus facile, aussi lentement que vous voulez. Arrêtez-vous au mur dès que nécessaire.',
    kick: 'Tenez une planche à bout de bras et avancez avec les jambes seules. Faites de petits battements depuis les hanches, chevilles souples.',
    sideKick:
      'Battez des jambes sur le côté, le bras du dessous devant, l’autre sur la hanche. Regardez le fond, tournez la tête pour respirer et changez de côté à chaque longueur.',
    catchUp:
      'Nagez le crawl en laissant une main devant jusqu’à ce que l’autre la rejoigne. Cela apprend un mouvement long et posé.',
    singleArm:
      'Gardez un bras tendu devant et nagez avec l’autre seul. Respirez du côté qui travaille et changez de bras à chaque longueur.',
    sixKickSwitch:
      'Faites six battements sur le côté, puis un mouvement de bras pour rouler sur l’autre. Tournez hanches et épaules ensemble.',
    scull:
      'Sur le ventre, bras devant, balayez des mains vers l’extérieur puis l’intérieur, comme pour lisser du sable. Vous avancerez à peine\u00a0: le but est de sentir l’eau sous les paumes.',
    fist: 'Nagez le crawl les mains fermées. Pliez tôt le coude, pour que l’avant-bras pousse l’eau vers l’arrière.',
    fingertipDrag:
      'Quand le bras revient vers l’avant, laissez les doigts frôler la surface. Le coude reste ainsi haut et le bras relâché.',
    otherStroke:
      'Nagez tranquillement en dos ou en brasse, au choix. Ce changement repose les muscles du crawl.',
    countStrokes:
      'Comptez chaque entrée de main dans l’eau sur une longueur. Essayez de garder ce nombre, ou d’en ôter un, sans ralentir.',
    pull: 'Serrez un pull-buoy, un petit flotteur en mousse, entre les cuisses et cessez les battements. Il porte vos jambes pour que vous pensiez aux bras.',
    bilateral:
      'Inspirez tous les trois mouvements de bras, donc à gauche puis à droite. Entre-temps, soufflez dans l’eau.',
    negativeSplit:
      'Nagez la première moitié de chaque répétition avec retenue, la seconde un peu plus vite. Quelques secondes d’écart suffisent.',
    build:
      'Partez facilement et accélérez peu à peu jusqu’au mur. Gardez un mouvement aussi long à la fin qu’au début.',
    headUp:
      'Nagez six mouvements le visage hors de l’eau, regard devant, puis finissez la longueur normalement. Battez plus fort tant que la tête est haute.',
    buoyTurn:
      'Faites demi-tour juste avant le mur sans le toucher, comme à une bouée. Raccourcissez les mouvements, après avoir vérifié que la ligne est libre.',
    sighting:
      'Tous les six à dix mouvements, sortez juste les yeux pour viser un repère, puis respirez sur le côté. C’est ainsi qu’on nage droit sans ligne au fond.',
    deepStart:
      'Flottez à la verticale loin du mur, puis basculez et partez avec des battements forts et des bras rapides. Beaucoup de courses partent ainsi.',
    mobility:
      'Faites des cercles de bras, de hanches et de chevilles, et balancez doucement chaque jambe. Allez un peu plus loin à chaque fois, sans douleur.',
    squat:
      'Pieds à largeur d’épaules, descendez comme pour vous asseoir, puis remontez. Gardez les talons au sol et les genoux dans l’axe des pieds.',
    pushUp:
      'Le corps aligné, descendez la poitrine vers le sol et repoussez. Posez les genoux si le bassin s’affaisse.',
    gluteBridge:
      'Sur le dos, genoux pliés, montez le bassin jusqu’à aligner genoux et épaules. Serrez les fessiers, puis redescendez lentement.',
    row: 'Penchez-vous le dos plat et tirez un élastique ou un poids vers les côtes. Guidez avec le coude et redescendez lentement.',
    plank:
      'En appui sur les avant-bras et les orteils, restez droit de la tête aux talons. Respirez, et posez les genoux avant que le dos ne creuse.',
    splitSquat:
      'En grand pas, descendez le genou arrière vers le sol. Remontez en poussant sur le pied avant et changez de jambe à mi-temps.',
    singleLegDeadlift:
      'Sur une jambe, basculez depuis la hanche pendant que l’autre monte derrière. Gardez le dos plat et changez de jambe à mi-temps.',
    stepUp:
      'Posez tout le pied sur une marche stable et montez sans pousser au sol. Redescendez lentement et changez de jambe à mi-temps.',
    calfRaise:
      'Montez sur la pointe des pieds, puis redescendez en trois secondes. Touchez un mur pour l’équilibre.',
    sidePlank:
      'Sur le côté, en appui sur un avant-bras, montez le bassin pour aligner le corps. Changez de côté à mi-temps.',
    bandPullApart:
      'Tenez un élastique devant la poitrine, bras tendus, et écartez les mains. Rapprochez les omoplates sans hausser les épaules.',
    birdDog:
      'À quatre pattes, tendez un bras et la jambe opposée. Gardez le bassin à plat, marquez un temps et changez de côté.',
    deadBug:
      'Sur le dos, bras et genoux pliés en l’air, descendez un bras et la jambe opposée. Gardez le bas du dos au sol et alternez.',
  },
};
