export default {
  drills: {
    walk: 'Walk briskly, standing tall, with your arms swinging. It is part of the training, so take all of it.',
    jog: 'Run so slowly that you could hold a conversation, even if that is barely faster than walking. Keep your steps short and quiet.',
    strides:
      'Speed up smoothly until you are running fast, hold it for a few seconds, then ease off. It is not a sprint, so keep your face and shoulders loose.',
    quickFeet:
      'Take more steps than usual without running any faster. Each foot should land under your hips, not out in front.',
    hill: 'Run up with short steps, a tall body and strong arms. Go by effort, since your pace will be slower than on the flat.',
    highCadence:
      'Choose a light gear and turn the pedals 100 to 110 times a minute. With no sensor, count one knee: it should rise 17 or 18 times in ten seconds.',
    lowCadence:
      'Choose a heavy gear, stay seated and turn the pedals about once a second. Change to a lighter one if your knees hurt.',
    cornering:
      'Away from traffic, brake before the bend and let go as you turn in. Keep the outside pedal down and look where you want to come out.',
    bottle:
      'On a straight, empty road, take your bottle, drink and put it back. Keep pedalling and keep your eyes ahead.',
    sprint:
      'On a clear road, rise from the saddle and pedal as hard as you can. Hold the bars firmly and keep looking ahead.',
    aero: 'Ride low, as you will in the race, with your elbows bent or on the tri bars. Sit up and cover the brakes for traffic and bends.',
    climb:
      'Stay in the saddle, with a still upper body and even pressure on the pedals. With no hill, use a heavier gear or a headwind.',
    bubbles:
      'In shallow water, breathe in through your mouth, put your face in and blow slow bubbles. Repeat it calmly as you wade or kick along.',
    backKick:
      'Lie on your back with your ears in the water and your hips high. Kick gently with long legs, hugging a board if it helps.',
    glide:
      'Push off the wall face down, with your arms stretched beyond your head. As you slow, start kicking, and stand or roll over to breathe.',
    relaxed:
      'Swim whichever stroke feels easiest, as slowly as you like. Stop at the wall whenever you need to.',
    kick: 'Hold a float at arm’s length and move by your legs alone. Make small kicks from the hips, with loose ankles.',
    sideKick:
      'Kick on your side, with the lower arm stretched ahead and the upper one on your hip. Look down, turn your head to breathe, and change sides each length.',
    catchUp:
      'Swim front crawl, but leave one hand stretched ahead until the other arrives beside it. This teaches a long, unhurried stroke.',
    singleArm:
      'Keep one arm stretched ahead and swim with the other alone. Breathe towards the working arm, and change arms each length.',
    sixKickSwitch:
      'Kick six times on your side, then take one stroke to roll onto the other. Turn your hips and shoulders together.',
    scull:
      'Lie face down with your arms ahead, and sweep your hands out and in as if smoothing sand. You will barely move: the aim is to feel the water press on your palms.',
    fist: 'Swim front crawl with your hands closed. Bend the elbow early, so that your forearm pushes the water back.',
    fingertipDrag:
      'As your arm comes forward, let your fingertips brush the surface. That keeps the elbow high and the arm relaxed.',
    otherStroke:
      'Swim gentle backstroke or breaststroke, whichever you prefer. The change rests the muscles that front crawl uses.',
    countStrokes:
      'Count each time a hand enters the water during one length. Try to keep that number, or lower it by one, without slowing down.',
    pull: 'Hold a pull buoy, a small foam float, between your thighs and stop kicking. It lifts your legs so that you can attend to your arms.',
    bilateral:
      'Breathe on every third arm stroke, so that you turn left and right in turn. Breathe out under water in between.',
    negativeSplit:
      'Swim the first half of each repeat with restraint, and the second a little faster. A few seconds’ difference is enough.',
    build:
      'Start each repeat easily and get steadily faster to the wall. Keep your stroke as long at the end as at the start.',
    headUp:
      'Swim six strokes with your face out of the water, looking ahead, then finish the length normally. Kick harder while your head is up.',
    buoyTurn:
      'Turn round just before the wall without touching it, as you would at a buoy. Use short strokes, and check first that the lane is clear.',
    sighting:
      'Every six to ten strokes, lift just your eyes and find a mark ahead, then breathe to the side. This is how you swim straight with no line to follow.',
    deepStart:
      'Float upright away from the wall, then tip forward and set off with a strong kick and quick strokes. Many races start this way.',
    mobility:
      'Circle your arms, hips and ankles, and swing each leg gently. Move a little further each time, never into pain.',
    squat:
      'With your feet shoulder-width apart, sit back as if onto a chair, then stand. Keep your heels down and your knees in line with your toes.',
    pushUp:
      'With your body in one line, lower your chest towards the floor and press back up. Put your knees down if your hips sag.',
    gluteBridge:
      'Lie on your back with bent knees, and lift your hips until you are straight from knees to shoulders. Squeeze your buttocks, then lower slowly.',
    row: 'Lean forward with a flat back, and pull a band or weight towards your ribs. Lead with the elbow, and lower slowly.',
    plank:
      'Rest on your forearms and toes, straight from head to heels. Keep breathing, and put your knees down before your back sags.',
    splitSquat:
      'Stand in a long step, and lower your back knee towards the floor. Rise through the front foot, and change legs halfway.',
    singleLegDeadlift:
      'Stand on one leg and tip forward from the hip, as the other leg rises behind you. Keep your back flat, and change legs halfway.',
    stepUp:
      'Put one whole foot on a firm step and stand up on it, without pushing off the floor. Come down slowly, and change legs halfway.',
    calfRaise:
      'Rise onto your toes, then take three seconds to come down. Touch a wall for balance.',
    sidePlank:
      'Lie on your side, prop yourself on one forearm and lift your hips into a straight line. Change sides halfway.',
    bandPullApart:
      'Hold a band in front of your chest with straight arms, and pull your hands apart. Draw your shoulder blades together, not up.',
    birdDog:
      'On hands and knees, stretch out one arm and the opposite leg. Keep your hips level, pause, and change sides.',
    deadBug:
      'Lie on your back with arms and bent knees in the air, and lower one arm and the opposite leg. Keep your lower back on the floor, and change sides each time.',
  },
};
