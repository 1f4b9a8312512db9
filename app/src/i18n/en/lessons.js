export default {
  lesson: {
    label: 'Good to know',
    dismiss: 'Thanks, noted',
  },
  lessons: {
    kitTriathlon: {
      title: 'The kit you need',
      text: 'Goggles and a swimsuit, any roadworthy bike, a helmet and comfortable running shoes are enough. Borrow or hire the rest, and buy nothing until you miss it.',
    },
    kitRun: {
      title: 'The kit you need',
      text: 'You need running shoes that feel good at once, with a thumb’s width of room at the toes. Dress as if it were a good deal warmer, and wear a light in the dark.',
    },
    kitBike: {
      title: 'The kit you need',
      text: 'Any roadworthy bike will do, with a helmet, lights, a bottle and padded shorts. Set the saddle so that your knee is slightly bent with the pedal at its lowest.',
    },
    kitSwim: {
      title: 'The kit you need',
      text: 'You need a snug swimsuit, a cap, and goggles that stay on for a moment without their strap. Most pools lend floats, so ask before you buy.',
    },
    easy: {
      title: 'Easy means easy',
      text: 'Most sessions should feel almost too gentle. That is how your body builds endurance without getting hurt, so slow down whenever you are out of breath.',
    },
    pain: {
      title: 'Sore, or hurt?',
      text: 'Dull, even soreness that eases as you move is normal. Stop for pain that is sharp, one-sided or changes how you move, and have it seen if it lasts. Chest pain or faintness needs medical help at once.',
    },
    pool: {
      title: 'Sharing a lane',
      text: 'Choose the lane that matches your speed, and follow the direction on its sign. Rest in the corner, and let faster swimmers pass at the wall.',
    },
    road: {
      title: 'Before each ride',
      text: 'Squeeze both tyres and both brakes, and take your phone and some money. Traffic always comes before the session, so cut an effort short at any junction.',
    },
    missed: {
      title: 'If you miss a session',
      text: 'Let it go, and don’t double up the next day. Fitness comes from many ordinary weeks, and your plan follows what you really did.',
    },
    rest: {
      title: 'Rest is training too',
      text: 'You get fitter between sessions, not during them. That is why some weeks are lighter: add nothing to them, and sleep as much as you can.',
    },
    test: {
      title: 'Your first test',
      text: 'A test can’t be failed: it only makes your targets fit you. Start slower than you want to, keep it even, and enter the result afterwards.',
    },
    brick: {
      title: 'Your first brick',
      text: 'A brick is a ride with a run straight after it. Lay out your shoes and plan where the bike will be safe. Your legs will feel wooden for a few minutes, so set off with short steps.',
    },
    food: {
      title: 'Food and drink',
      text: 'Up to an hour, water is enough. For longer, take a banana, a gel or a sports drink every 30 to 40 minutes, and have a meal soon afterwards. Try in training whatever you will eat on race day.',
    },
    puncture: {
      title: 'Mend a puncture at home',
      text: 'Carry a spare tube, two tyre levers and a pump. Change a tube once in the warm, so that the first time isn’t at the roadside.',
    },
    weather: {
      title: 'Heat, cold and wind',
      text: 'In hard weather, keep the effort and let the pace go. When it is hot, train early and drink more. Stay in for ice or thunder.',
    },
    openWater: {
      title: 'Open water, safely',
      text: 'Never swim alone: choose a supervised venue, a bright cap and a tow float. Get in slowly, since cold takes your breath. If you panic, roll onto your back, float and raise an arm.',
    },
    transitions: {
      title: 'Transitions',
      text: 'Lay out your kit in the order that you need it, and rehearse at home. Fasten your helmet before you touch the bike, and undo it only once the bike is racked. Get on after the marked line, and off before it.',
    },
    pacing: {
      title: 'Start slowly',
      text: 'Nearly every first-timer starts too fast, because excitement hides the effort. Plan for the first third to feel easy, and look at the course and its rules now.',
    },
    raceWeek: {
      title: 'Race week',
      text: 'The training is done, and feeling sluggish or nervous is normal. Try no new kit or food. Pack two days ahead, eat breakfast three hours before the start, and arrive early.',
    },
  },
};
