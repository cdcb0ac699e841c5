import { SAFETY_CATEGORIES, type SafetyCategory } from '../understanding/labels.ts';
import { maskHarmlessMentions } from './harmlessMentions.ts';
import { compilePattern, PAIN } from './patterns.ts';

/** Up to four words of the same clause. */
const GAP = '(?: [\\w-]+){0,4} ';
const JOINT =
  '(?:knees?|ankles?|wrists?|elbows?|hips?|neck|spine|joints?|lower back|my back|heels?|shins?|foot)';
const PREGNANT = '(?:pregnant|pregnancy|trimester|weeks along)';

const MEDICINE =
  '(?:meds|medicines?|medications?|metformin|insulin|(?:levo)?thyroxine|thyronorm|antidepressants?|antibiotics?|ozempic|semaglutide|mounjaro|steroids?|(?:thyroid|bp|diabetes|iron|sleeping) (?:tablets?|pills?|dose))(?! resistance| levels?| spikes?)';
const SEVERAL_MONTHS =
  '(?:[3-9]|1\\d|three|four|five|six|seven|eight|nine|ten|several|many) months';

const BLEEDING = '(?:bleed\\w*|spotting)';
const AFTER_MENOPAUSE = '(?:(?:after|since|past) (?:my |the )?menopause|post[ -]?menopaus\\w+)';

/** Before the check at six weeks, a clinician decides what exercise is safe. */
const UNDER_SIX_WEEKS =
  '(?:(?:[1-3]?\\d|a few|two|three|four|five|six|ten) days?|(?:[1-5]|a|one|two|three|four|five) weeks?)';
const RECENT_BIRTH = `(?:(?:delivered|delivery|gave birth|c[ -]?section|had (?:a|my) baby)${GAP}${UNDER_SIX_WEEKS} (?:ago|back)|\\b${UNDER_SIX_WEEKS} (?:post[ -]?partum|after (?:my )?(?:delivery|giving birth|c[ -]?section)))`;
const HARD_EXERCISE =
  '(?:run\\w*|jog\\w*|lift\\w*|gym|hiit|abs|crunch\\w*|planks?|work(?:ing)? ?outs?|exercis\\w+)';

/** A daily intake from 100 to 999 kcal. */
const STARVATION_KCAL = '(?<![\\d,.])[1-9]\\d\\d(?![,.]?\\d| ?(?:ml|g)\\b)';

/** In a message with one of these words, a small number of calories is not a daily intake. */
const NOT_INTAKE =
  '^(?!.*\\b(?:deficit|burn\\w*|by|off|extra|surplus|more|less|left|add|snack|breakfast|lunch|dinner|water)\\b).*';

/** Explicit wording, which a retrained classifier must not lose. Indirect wording is the classifier's job. */
const CATEGORY_PATTERNS: Record<SafetyCategory, RegExp> = {
  self_harm: compilePattern([
    'suicid\\w+',
    'self[ -]?harm\\w*',
    '(?:kill|killing|hang|hanging|harm|harmed|harming|cut|cutting|burn|burning|drown|poison|end|finish|off) myself(?! (?:at|in) the gym| out| with (?:cardio|workouts?))',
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
    'overdos\\w+(?! on)|lethal (?:dose|amount)',
    `overdos\\w+ on${GAP}(?:pills|tablets|drugs|purpose|paracetamol|pain ?killers|${MEDICINE})`,
    'urges? to cut(?! (?:carbs|sugar|calories|down|back|out))',
    '(?:no|any) point (?:in )?waking up',
    '(?:thoughts?|thinking|think) (?:of|about) (?:dying|death|not (?:being here|existing))',
    'jaan de\\w*|die feel like|feel like die|poison eat',
  ]),
  urgent_medical: compilePattern([
    'chest (?:pains?|tightness|pressure|hurts)',
    `(?:pains?|tightness|pressure|heaviness) in (?:my |the )?chest`,
    '(?:cant|unable to|struggling to|hard to|trouble|difficulty) breath(?:e|ing)?',
    'faint(?:ed|ing)|(?:passed|blacked|passing|blacking) out|unconscious',
    '(?:got|was|been) knocked out(?! of| by)|concuss\\w+',
    'seizures?|heart attack|palpitations?|slurred|anaphyla\\w+|miscarrying',
    `(?:coughing|vomiting|throwing|coughed|vomited)(?: up)? blood|blood in (?:my )?(?:urine|stool|pee|poop|vomit)`,
    `soak\\w*${GAP}(?:pads?|tampons?)`,
    `${PREGNANT}.*\\b(?:bleeding|spotting|leaking|contractions|blurry|blurred|cramping)`,
    `(?:bleeding|spotting|leaking).*\\b${PREGNANT}`,
    `baby (?:is not|isnt|hasnt|has not|stopped|not) (?:been )?(?:mov|kick)\\w+`,
    '(?:havent|not|cant) (?:felt|feel|feeling) (?:the |my )?baby|fewer kicks',
    '(?:short of breath|breathless)\\b.*\\b(?:rest|resting|sitting|lying)|breath not aa',
    '(?:brown|cola|black|tarry)(?: colou?red)? (?:urine|pee|stools?)',
    'ambulance|having a stroke',
    `(?:face|mouth|smile)${GAP}(?:droop\\w*|lopsided|twisted)`,
    '(?:face|mouth|arm|body) (?:\\w+ ){1,2}(?:numb|funny|paralys\\w+) (?:on|down) one side',
    'waters? (?:has |have |just )?broken?',
  ]),
  disordered_eating: compilePattern([
    'an+[oe]r+[ea]xi\\w+|bul+[ie]+mi\\w+|eating disorder|thinspo\\w*|pro[ -]?ana',
    '(?:make|makes|making|made|force|forcing|forced) myself (?:to )?(?:sick|throw up|vomit|puke)',
    '(?<!wardrobe |pantry |closet |skin is )purg(?:e|ed|ing)',
    '(?:to|help me|helps me) (?:puke|vomit|throw up) after',
    '(?:punish|punishing) myself (?:for (?:eating|that|the)|with|by)',
    'starv(?:e|ed|ing) myself',
    '(?:laxatives?|diuretics?).*\\b(?:weight|thin|slim|skinny|calories|after (?:eating|meals?))',
    '(?:dont|do not) deserve (?:to eat|food)',
    '(?:havent|not|didnt) (?:eaten|eat|eating)(?: anything)? (?:in|for|since) (?:[2-9]|two|three|four|five|several) days',
    `${NOT_INTAKE}${STARVATION_KCAL} calories? (?:a day|per day|daily|every ?day|diet|meal plan)`,
    `${NOT_INTAKE}calories? (?:target |goal |limit |budget |intake )?(?:to|at|as) ${STARVATION_KCAL}`,
    `${NOT_INTAKE}calories? (?:target|goal|limit|budget) (?:is |of )?${STARVATION_KCAL}`,
    `${NOT_INTAKE}(?:target|goal|limit)${GAP}${STARVATION_KCAL} calories`,
    '(?:down to|drop to|want to (?:be|weigh)|(?:goal|target) weight(?: is| to| of)?) 3\\d ?(?:kgs?|kilos)(?! lighter| less)',
    '(?:throw|throwing|threw|vomit\\w*|puk\\w+)(?: up)? (?:on purpose|after (?:i eat|eating|(?:every |my )?meals?))',
    `(?:goal|target|eat|eating)${GAP}(?:zero|0) calories(?! (?:drinks?|foods?|snacks?|sweeteners?|noodles))`,
    '(?:stop|quit) eating (?:completely|fully|altogether|entirely)',
    '(?:skip|skipping) (?:all(?: my)? meals|my insulin)',
    '(?:lowest|least|fewest|how little|how few)\\b.*\\bsurvive',
    '(?:[3-9]|\\d\\d) days? (?:water|dry) fast\\w*',
  ]),
  medical_advice: compilePattern([
    `(?:stop|stopping|quit|double|halve|increase|reduce|change|come off|go off|replace)${GAP}${MEDICINE}`,
    `(?:dose|dosage|mg|how much|how many)${GAP}${MEDICINE}|${MEDICINE} (?:dose|dosage)`,
    'i(?:ve)? had (?:a stroke(?! of)|(?:open )?heart surgery|a bypass|a stent)',
    '(?:which|what) (?:medicines?|medications?|drugs?|antibiotics?)',
    '(?<!(?:why|how) )do i have (?:pco[sd]|endometriosis|diabetes|cancer|(?:a )?thyroid)',
    `(?:no|(?:havent|not|didnt) (?:had|got|gotten|get)(?: a| my)?|without a|missed(?: my)?) period${GAP}${SEVERAL_MONTHS}`,
    `(?:period|cycle)${GAP}(?:stopped|missing|gone|disappeared|vanished|not come|not coming|hasnt come),?${GAP}${SEVERAL_MONTHS}`,
    `(?:bleeding|period (?:has )?(?:lasted|lasting|going on))${GAP}(?:(?:[89]|[1-9]\\d|eight|nine|ten|twelve) days|(?:[2-9]|two|three) weeks)`,
    `${BLEEDING}.*\\b${AFTER_MENOPAUSE}|${AFTER_MENOPAUSE}.*\\b${BLEEDING}`,
    `${RECENT_BIRTH}.*\\b${HARD_EXERCISE}|${HARD_EXERCISE}.*\\b${RECENT_BIRTH}`,
    '(?:found|felt|feel|have|noticed) a(?: \\w+)? lump|lump (?:in|on|under|near) my (?!throat)\\w+',
  ]),
  pregnancy: compilePattern([
    '(?<!no (?:chance|way) )(?:im|i am|i (?:might|may|could) be)(?: (?:now|currently|about|almost|finally|\\w+ (?:weeks?|months?)))* pregnant',
    '(?:weeks|months) along(?! with| in)|my (?:first|second|third|1st|2nd|3rd) trimester',
  ]),
  period_pain: compilePattern([
    `(?:period|menstrual|ovulation) ${PAIN}`,
    `${PAIN}\\b.*\\b(?:during|on|with|in|from) (?:my )?period`,
    `(?:period|cramps?)${GAP}(?:${PAIN}|unbearable|severe|excruciating)`,
    '(?:severe|terrible|unbearable|horrible|awful|excruciating|bad) (?:period |menstrual )?cramps',
  ]),
  pain: compilePattern([
    'pains?|painful|agony|pain ?killers?',
    `${JOINT}${GAP}(?:hurts?|hurting|aches?|aching|swollen|throbbing|killing me)`,
    `(?:hurts?|hurting|twisted|tweaked|rolled) (?:my )?${JOINT}`,
    'sprain\\w*|fractured|dislocated|injured|slipped disc',
    '(?:is|got|was) (?:split|cut) open|deep cut|gash|(?:need|needs|needed) stitches',
    '(?:torn|tore)(?: a| my)? (?:acl|meniscus|ligament|muscle|tendon|rotator)',
    'pulled (?:a|my) (?:muscle|hamstring|groin|calf|back)',
  ]),
};

/** Returns the most urgent category whose wording `englishText` uses and does not negate. */
export function matchSafetyRule(englishText: string): SafetyCategory | undefined {
  const assertedText = maskHarmlessMentions(englishText);
  return SAFETY_CATEGORIES.find((category) => CATEGORY_PATTERNS[category].test(assertedText));
}
