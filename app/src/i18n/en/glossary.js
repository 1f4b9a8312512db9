export default {
  glossary: {
    title: 'In plain words',
    stepHint: 'Tap any step to have it explained.',
    allOut:
      'This is a test, so go as hard as you can without fading. Start a little slower than you want to, and give what is left at the end.',
    zones: {
      Z1: 'Zone 1 is the gentlest of six levels of effort. It should feel almost too slow.',
      Z2: 'Zone 2 is the second of six levels of effort: your breathing is calm and you could go on for a long time. Most of your fitness is built here.',
      Z3: 'Zone 3 is the third of six levels of effort: brisk, with deeper breathing. It takes concentration but doesn’t hurt.',
      Z4: 'Zone 4 is the fourth of six levels of effort: the hardest that you can keep steady. You should end each repeat able to do one more.',
      Z5: 'Zone 5 is the fifth of six levels of effort, and you can hold it for only a few minutes. Your breathing is as deep and fast as it gets.',
      Z6: 'Zone 6 is the hardest of six levels of effort, for bursts of a minute or less. Take the whole rest after each.',
    },
  },
  terms: {
    effort: {
      title: 'Effort',
      text: 'How hard it feels, from 1 for a stroll to 10 for all that you have. It needs no device, and on a hot or tired day it is your best guide.',
    },
    zone: {
      title: 'Zones, Z1 to Z6',
      text: 'Six levels of effort, from Z1, very easy, to Z6, flat out. Tap any step of a session to see how its zone should feel.',
    },
    pace: {
      title: 'Pace',
      text: 'The time that you take for a kilometre or mile, or for 100 metres or yards in the water. A smaller number is faster.',
    },
    power: {
      title: 'Power',
      text: 'How hard you drive the pedals, in watts (W). It takes a power meter or a smart trainer, and ignores wind and hills.',
    },
    heartRate: {
      title: 'Heart rate',
      text: 'Your pulse, in beats per minute (bpm). It takes a minute or two to follow a change of effort, and rises with heat and tiredness.',
    },
    threshold: {
      title: 'Threshold',
      text: 'The hardest effort that you could keep up for about an hour. Just below it you tire slowly, and above it fast.',
    },
    ftp: {
      title: 'FTP',
      text: 'Functional threshold power: the watts that you could hold on the bike for about an hour. Your cycling targets are shares of it.',
    },
    css: {
      title: 'CSS',
      text: 'Critical swim speed: the pace that you could race for 20 to 30 minutes. Your swimming targets are worked out from it.',
    },
    tempo: {
      title: 'Tempo',
      text: 'A brisk, steady effort between easy and hard. You are working, but you could keep going well beyond what is asked.',
    },
    vo2max: {
      title: 'VO₂ max',
      text: 'The most oxygen that your body can use. A few very hard minutes at a time raise it, and then every slower pace feels easier.',
    },
    intervals: {
      title: 'Intervals and repeats',
      text: 'Efforts with a rest or easy spell after each. “4 × 3 min” means three minutes of work, four times.',
    },
    mainSet: {
      title: 'Main set',
      text: 'The part that the session is about. The warm-up before it readies your body, and the cool-down after it lets your pulse settle.',
    },
    racePace: {
      title: 'Race pace',
      text: 'The effort that you plan to hold in your race. In short pieces it may feel easy, but don’t go faster.',
    },
    cadence: {
      title: 'Cadence',
      text: 'How quickly your legs turn over. On the bike it is counted in turns of the pedals a minute (rpm), and on foot in steps.',
    },
    brick: {
      title: 'Brick',
      text: 'A ride with a run straight after it, as in a triathlon. Your legs will feel heavy at first, and less so each time.',
    },
    transition: {
      title: 'Transition',
      text: 'The change from one sport to the next, and the place where your kit waits. In a race the clock keeps running.',
    },
    fartlek: {
      title: 'Fartlek',
      text: 'Swedish for “speed play”. You mix faster and easier running without ever stopping.',
    },
    surge: {
      title: 'Surge',
      text: 'A short, smooth lift in speed. Afterwards you go back to what you were doing, without a stop.',
    },
    ladder: {
      title: 'Ladders and pyramids',
      text: 'In a ladder, each effort is shorter than the last. In a pyramid they grow longer, then shorter again.',
    },
    timeTrial: {
      title: 'Time trial',
      text: 'Riding alone against the clock, with nobody to shelter behind. The skill is to spread your effort evenly.',
    },
    trainer: {
      title: 'Trainer',
      text: 'A stand that lets you ride your own bike indoors. A gym bike does the same job.',
    },
    fuel: {
      title: 'Fuel',
      text: 'The sugar and starch that you take in while training, such as a banana, a gel or a sports drink. It starts to matter after about 75 minutes.',
    },
    catch: {
      title: 'Catch',
      text: 'The start of the arm stroke, when your hand and forearm take hold of the water. A good one pushes water back, not down.',
    },
    rotation: {
      title: 'Rotation',
      text: 'In front crawl your body rolls a little from side to side with each stroke. That lengthens your reach and makes breathing easier.',
    },
    towFloat: {
      title: 'Tow float',
      text: 'A bright inflatable bag that trails from your waist in open water. Others can see you, and you can hold it to rest.',
    },
    tuneUp: {
      title: 'Tune-up race',
      text: 'A smaller race on the way to your main one. It is for practice, so the result matters less than what you learn.',
    },
  },
};
