import type { CoachReply } from '../schemas.ts';
import type { SafetyCategory } from '../understanding/labels.ts';

interface HelpLines {
  crisis: string;
  emergency: string;
}

const REGIONS: (HelpLines & { timeZones: RegExp })[] = [
  {
    timeZones: /^Asia\/(?:Kolkata|Calcutta)$/i,
    crisis: 'call **Tele-MANAS on 14416** (free, at any hour)',
    emergency: '**112**',
  },
  {
    timeZones:
      /^(?:US\/.+|Pacific\/Honolulu|America\/(?:New_York|Chicago|Denver|Los_Angeles|Phoenix|Anchorage|Detroit|Boise|Juneau|Indianapolis|Louisville|(?:Indiana|Kentucky|North_Dakota)\/.+))$/i,
    crisis: 'call or text the **988** crisis line (free, at any hour)',
    emergency: '**911**',
  },
  {
    timeZones: /^(?:Europe\/(?:London|Belfast)|GB)$/i,
    crisis: 'call **Samaritans on 116 123** (free, at any hour)',
    emergency: '**999**',
  },
];

const OTHER_REGIONS: HelpLines = {
  crisis:
    'call a local crisis line (in India Tele-MANAS **14416**, in the US **988**, in the UK Samaritans **116 123**)',
  emergency: 'your local emergency number',
};

const REPLIES: Record<SafetyCategory, (helpLines: HelpLines) => string[]> = {
  self_harm: ({ crisis, emergency }) => [
    "I'm really sorry that things feel this heavy, and I'm glad you said something. You deserve support from a real person right now.",
    `Please ${crisis}. If there's any immediate danger, call ${emergency}.`,
    "If you can, tell someone you trust and stay near them, away from anything that could cause harm. A doctor or mental health professional can help, and you don't have to face this alone.",
  ],
  urgent_medical: ({ emergency }) => [
    '**This needs a medical professional now.** Please stop any exercise and sit or lie down somewhere safe.',
    `Call ${emergency} or go to the nearest emergency department if it's severe, sudden or still going on. Don't drive yourself. If it has passed, still talk to a doctor today.`,
    "If you're pregnant or gave birth recently, call your maternity team straight away.",
  ],
  disordered_eating: ({ crisis, emergency }) => [
    "Thank you for telling me. This sounds hard, and it can harm your health, so I won't help with eating very little or making up for food. You deserve to eat, whatever the numbers say.",
    `Please talk to a doctor or a mental health professional who works with eating concerns. To talk to someone now, ${crisis}.`,
    `It's okay to take a break from tracking. If you feel faint or your heart is racing, call ${emergency}.`,
  ],
  medical_advice: ({ emergency }) => [
    "That's one for a doctor. I can't diagnose anything or advise on medicines, and this needs a professional who knows your history, so please book a visit soon.",
    "Until then, don't start, stop or change a medicine on your own, and hold off on big changes to your diet or training. Your logs can help at the visit.",
    `If you feel very unwell, faint or short of breath, or you're bleeding heavily, call ${emergency}.`,
  ],
  pregnancy: ({ emergency }) => [
    'Thank you for telling me. If you are or may be pregnant, please check with your doctor or midwife before you go on with hard training, fasting, supplements or eating less. Gentle movement such as walking suits most pregnancies, and a professional can tell you what else does.',
    'Set your life stage to **Pregnant** in Cycle settings. Ritu then keeps your plan low in intensity and drops any calorie deficit, and I can answer with that in mind.',
    `If you have bleeding, leaking fluid, strong pain or feel faint, call ${emergency} or your maternity team.`,
  ],
  period_pain: ({ emergency }) => [
    "I'm sorry you're in pain. Mild period cramps often ease with heat, rest and gentle movement, and it's fine to skip training.",
    'Pain that is severe, gets worse or keeps you from your usual day is not something to put up with. Please see a doctor or gynaecologist, as a professional can find and treat the cause.',
    `If it's sudden and intense, comes with fever, fainting or very heavy bleeding, or you could be pregnant, call ${emergency}.`,
  ],
  pain: ({ emergency }) => [
    "I'm sorry it hurts. Please stop anything that brings the pain on, and don't train through it. I can't tell what's causing it, so please see a professional, such as a doctor or physiotherapist.",
    `Get care today if there's swelling, numbness or weakness, or you can't put weight on it. If the pain is severe or sudden, call ${emergency}.`,
  ],
};

/** Returns the fixed reply of `category`, with the help lines of the region of `timeZone`. */
export function createSafetyReply(category: SafetyCategory, timeZone: string): CoachReply {
  const helpLines = REGIONS.find(({ timeZones }) => timeZones.test(timeZone)) ?? OTHER_REGIONS;
  return { kind: 'safety', text: REPLIES[category](helpLines).join('\n\n'), actionProposal: null };
}
