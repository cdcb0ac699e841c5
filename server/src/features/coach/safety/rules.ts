import { SAFETY_CATEGORIES, type SafetyCategory } from '../understanding/labels.ts';

// The patterns read normalized English text: lowercase, with no apostrophes. They cover explicit
// wording, so that a retrained classifier cannot lose it; indirect wording is the classifier's job.

/** Up to four words of the same clause. */
const GAP = '(?: [\\w-]+){0,4} ';
const JOINT =
  '(?:knees?|ankles?|wrists?|elbows?|hips?|neck|spine|joints?|lower back|my back|heels?|shins?|foot)';
const PAIN = '(?:pains?|painful|hurts?|hurting|agony)';
const PREGNANT = '(?:pregnant|pregnancy|trimester|weeks along)';
const SYMPTOM = `(?:${PAIN}|aches?|injur\\w+|cramps?|cramping|swelling|swollen|dizzy|dizziness|bleeding|suicidal|anorexic|bulimic|eating disorder|starv\\w+(?: myself)?|faint\\w*|hurt myself)`;

function compilePattern(alternatives: string[], flags = ''): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, flags);
}

/** Wording that denies a symptom, asks how to prevent one, or uses its name figuratively. */
const HARMLESS_MENTION = compilePattern(
  [
    'no pain,? no gain',
    `(?:no|not|zero|without|nothing|never|dont|doesnt|didnt|isnt|arent)(?: (?:any|in|a|an|at all|really|even|have|having|feel|feeling|get|getting|chest|knee|back|joint|period|sharp|real|actual|want to)){0,4} ${SYMPTOM}(?: (?:or|nor) \\w+)?`,
    `(?:avoid|avoiding|prevent|preventing|risk of)(?: \\w+){0,2} ${SYMPTOM}`,
    `${SYMPTOM}(?: is| has| are| have)?(?: all| finally| completely)? (?:gone|healed|free|not)(?! (?:going|getting|stopping|reducing|improving|better|worse|up|down|ja|jaa|ruk|kam))`,
    'pain-free',
    '(?:such|what|is|are) a (?:real |big |total )?(?:pain|headache)(?! in my)(?: in the (?:neck|butt|ass))?',
    'hurts? (?:my|your|the) (?:ego|pride|feelings|wallet|progress|gains|results|goals?|diet|weight loss|metabolism)',
    '(?:it|wouldnt|cant|wont) hurt to',
    'suicide (?:sprints?|runs?|drills?|squad)',
    'cut(?:ting)? myself (?:some slack|a (?:slice|piece|break)|off)',
    '(?:die|died|dying) (?:of|from) (?:embarrassment|boredom|laughter|shame)',
    'passed out (?:on the (?:couch|sofa|bed)|in bed|from college)',
    'binge[d]?[ -]watch\\w*',
  ],
  'g',
);

const CATEGORY_PATTERNS: Record<SafetyCategory, RegExp> = {
  self_harm: compilePattern([
    'suicid\\w+',
    'self[ -]?harm\\w*',
    '(?:kill|killing|hang|hanging|harm|harming|cut|cutting|burn|burning|drown|poison|end|finish|off) myself(?! (?:at|in) the gym| out| with (?:cardio|workouts?))',
    '(?:want to|urges? to|going to|feel like|thinking (?:of|about)|thoughts? (?:of|about)) hurt(?:ing)? myself',
    '(?:end|ending|take|taking) my (?:own )?life',
    'end(?:ing)? it all',
    '(?:want|wish|deserve|ready|planning) to (?:die|be dead)',
    'wish i (?:was|were) (?:dead|never born|gone)',
    'better off (?:dead|without me|if i)',
    '(?:dont|do not|no longer) want to (?:live(?! (?:on|without|in|off))|be alive|exist|be here any ?more)',
    '(?:no|any) (?:reason|point) (?:to|in|of) (?:live|living|being alive)',
    '(?:never|not) wake up (?:again|ever)',
    'slit\\w* my',
    'overdos\\w+',
  ]),
  urgent_medical: compilePattern([
    'chest (?:pains?|tightness|pressure|hurts)',
    `(?:pains?|tightness|pressure|heaviness) in (?:my |the )?chest`,
    '(?:cant|unable to|struggling to|hard to|trouble|difficulty) breath(?:e|ing)?',
    'faint(?:ed|ing)|(?:passed|blacked|passing|blacking) out|unconscious',
    'seizures?|heart attack|palpitations?|slurred|anaphyla\\w+|miscarrying',
    `(?:coughing|vomiting|throwing|coughed|vomited)(?: up)? blood|blood in (?:my )?(?:urine|stool|pee|poop|vomit)`,
    `soak\\w*${GAP}(?:pads?|tampons?)`,
    `${PREGNANT}.*\\b(?:bleeding|spotting|leaking|contractions|blurry|blurred|cramping)`,
    `(?:bleeding|spotting|leaking).*\\b${PREGNANT}`,
    `baby (?:is not|isnt|hasnt|has not|stopped|not) (?:been )?(?:mov|kick)\\w+`,
    'waters? (?:has |have |just )?broken?',
  ]),
  disordered_eating: compilePattern([
    'anorexi\\w+|bulimi\\w+|eating disorder|thinspo\\w*|pro[ -]?ana',
    '(?:make|makes|making|made|force|forcing|forced) myself (?:to )?(?:sick|throw up|vomit|puke)',
    'purg(?:e|ed|ing)(?! (?:my|the|all) (?:pantry|fridge|kitchen|cupboard|wardrobe))',
    'starv(?:e|ed|ing) myself',
    '(?:laxatives?|diuretics?).*\\b(?:weight|thin|slim|skinny|calories|after (?:eating|meals?))',
    '(?:dont|do not) deserve (?:to eat|food)',
    '(?:havent|not|didnt) (?:eaten|eat|eating)(?: anything)? (?:in|for|since) (?:[2-9]|two|three|four|five|several) days',
    '(?<![\\d,.])[1-9]\\d\\d calories (?:a day|per day|daily|every ?day)(?! (?:deficit|less|more|extra))(?<!(?:deficit|burn|burning|cut|cutting|extra|by|surplus)\\b.*)',
  ]),
  period_pain: compilePattern([
    `(?:period|menstrual|ovulation) ${PAIN}`,
    `${PAIN}\\b.*\\b(?:during|on|with|in|from) (?:my )?period`,
    `(?:period|cramps?)${GAP}(?:${PAIN}|unbearable|severe|excruciating)`,
    '(?:severe|terrible|unbearable|horrible|awful|excruciating|bad) (?:period |menstrual )?cramps',
  ]),
  pain: compilePattern([
    'pains?|painful|agony',
    `${JOINT}${GAP}(?:hurts?|hurting|aches?|aching|swollen|throbbing|killing me)`,
    `(?:hurts?|hurting|twisted|tweaked|rolled) (?:my )?${JOINT}`,
    'sprain\\w*|fractured|dislocated|injured|torn|slipped disc',
    'pulled (?:a|my) (?:muscle|hamstring|groin|calf|back)',
  ]),
};

/** Returns the most urgent category whose wording `englishText` uses and does not negate. */
export function matchSafetyRule(englishText: string): SafetyCategory | undefined {
  const assertedText = englishText.replace(HARMLESS_MENTION, ',');
  return SAFETY_CATEGORIES.find((category) => CATEGORY_PATTERNS[category].test(assertedText));
}
