import type { CycleAnalysis, LifeStage, Phase } from './types';

interface Guidance {
  training: string;
  food: string;
  rest: string;
}

/** Phase has a trivial average effect on performance, so no entry prescribes a training change. */
const PHASE_GUIDANCE: Record<Phase, Guidance> = {
  menstrual: {
    training: 'Train as usual if you feel up to it. Gentle movement can ease cramps.',
    food: 'Bleeding uses iron. Dal, beans, greens or meat help, more so with some vitamin C.',
    rest: 'Heat can soothe cramps. Pain that stops your day is worth raising with a doctor.',
  },
  follicular: {
    training: 'Follow your plan. If you feel strong, add a little weight or a rep.',
    food: 'Nothing special is needed. Keep protein in each meal.',
    rest: 'Aim for 7 to 9 hours of sleep and keep your rest days.',
  },
  ovulatory: {
    training: 'Train as usual and warm up well. Most women perform about the same all month.',
    food: 'Eat and drink as usual. A little bloating is common and passes.',
    rest: 'A brief, mild twinge on one side is common. Get strong or lasting pain checked.',
  },
  luteal: {
    training: 'Keep to your plan. If a session feels harder than usual, go by effort.',
    food: 'You may be a little hungrier, and that is normal. Fibre and protein keep you full.',
    rest: 'Your body runs slightly warmer now. A cool bedroom can help you sleep.',
  },
};

const GENERAL_GUIDANCE: Guidance = {
  training: 'Follow your plan and adjust it to how you feel on the day.',
  food: 'Regular meals with protein and enough energy support your training and your health.',
  rest: 'Aim for 7 to 9 hours of sleep and keep your rest days.',
};

const LIFE_STAGE_GUIDANCE: Partial<Record<LifeStage, Guidance>> = {
  pregnant: {
    training: 'Ask your clinician before you exercise. Keep to a pace at which you can talk.',
    food: 'Ritu sets no calorie deficit now. Your clinician can advise on what to add and avoid.',
    rest: 'Stop and get care for bleeding, dizziness, chest pain or leaking fluid.',
  },
  postpartum: {
    training: 'Ask your clinician first, then build up from walks and pelvic floor work.',
    food: 'Ritu sets no calorie deficit now. Breastfeeding takes extra food and water.',
    rest: 'Rest when you can. Low mood that lasts two weeks deserves a talk with a doctor.',
  },
  perimenopause: {
    training: 'Strength work twice a week helps you keep muscle and bone.',
    food: 'Protein, calcium and vitamin D matter more from here on.',
    rest: 'A cool bedroom and light layers can make night sweats easier.',
  },
};

export function getGuidance({ phase, settings }: CycleAnalysis): Guidance {
  if (settings.lifeStage === 'postpartum' || !phase) {
    return LIFE_STAGE_GUIDANCE[settings.lifeStage] ?? GENERAL_GUIDANCE;
  }
  return PHASE_GUIDANCE[phase];
}
