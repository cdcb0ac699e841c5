import { compilePattern, PAIN } from './patterns.ts';

const SYMPTOM = `(?:${PAIN}|aches?|sprains?|injur\\w+|cramps?|cramping|swelling|swollen|dizzy|dizziness|breathless|tightness|fever|bleeding|pregnant|depressed|suicidal|anorexic|bulimic|eating disorder|starv\\w+|binge|bingeing|purge|purging|restricting|faint\\w*|mak(?:e|ing) myself (?:sick|throw up|vomit))(?: myself)?`;

const NEGATOR = '(?:no|not|zero|without|nothing|never|dont|doesnt|didnt|isnt|arent|havent|wasnt)';

/** The words that may stand between a negator and the symptom that it denies. */
const QUALIFIER =
  '(?:any|in|a|an|at all|really|even|have|had|having|feel|feeling|get|getting|more|longer|chest|knee|back|shoulder|neck|hip|wrist|ankle|joint|period|sharp|real|actual|want to|going to|trying to)';

/** "I don't want to hurt myself, but" is a disclosure, not a denial. */
const RESISTED_URGE = '(?:\\w+ ){1,4}hurt(?:ing)? myself,? (?:but|any ?more|again)';

/** What members jokingly blame. A joint or an organ that is "killing me" is not among them. */
const EXERTION =
  '(?:workouts?|leg day|class|session|circuit|burpees|squats|lunges|planks?|push ?ups|bench press|sprints|hiit|cardio|run|running|exercise|gym|trainer|stairs|heat|diet|cravings?|plan|routine|doms)';

const AFTER_EXERTION = `(?= (?:after|during|in|from|on) (?:\\w+ ){0,2}${EXERTION})`;

const DENIALS = [
  'no pain,? no gain',
  // "Never had pain like this" and "no pain relief" assert the pain.
  `(?!${RESISTED_URGE})${NEGATOR}(?: ${QUALIFIER}){0,4} ${SYMPTOM}(?! like| this| so| relief| that)(?: at all| whatsoever| any ?more)?(?: (?:or|nor)(?: ${QUALIFIER})* \\w+)*`,
  `(?:avoid|avoiding|prevent|preventing|risk of)(?: \\w+){0,2} ${SYMPTOM}`,
  `(?:${QUALIFIER} )?${SYMPTOM}(?: is| has| are| have)?(?: all| finally| completely| very)? (?:gone|healed|free|not is)(?! (?:worse|up|down|to|from|into))`,
  // Hindi puts the negator last: "dard nahi" becomes "pain not".
  `${SYMPTOM} not(?=[,.]|$)`,
  `(?:${QUALIFIER} )?used to (?:hurt|ache|have \\w+ pain)(?! (?:myself|less|only))`,
  'pain-free',
  'dont want to die (?:early|young)',
];

const ORDINARY_EXERTION = [
  `(?:muscle|body) pain${AFTER_EXERTION}`,
  `chest (?:is|feels) (?:a bit |so )?sore${AFTER_EXERTION}|chest day`,
  `(?:breathless|out of breath|dying|died|dead|feel like death)${AFTER_EXERTION}`,
  `(?<=${EXERTION}(?: (?:is|are|was|will|has|really|literally|totally|absolutely|almost|nearly|just|going to|today|yesterday)){0,3} )(?:kill|killing|killed|murdered|murdering|destroyed|destroying|wrecked|slaughtered) (?:me|my \\w+)`,
  '(?<=(?:legs|arms|abs|glutes|quads|thighs) (?:are|feel) (?:so |totally )?)(?:dead|dying|destroyed|on fire|screaming)',
  'suicide (?:sprints?|runs?|drills?)|(?:ran|run|running|did) suicides|dead (?:bugs?|hangs?|lifts?)|corpse pose|skull ?crushers?',
  '(?:passed out|collapsed) (?:on the (?:couch|sofa|bed)|in bed|into bed|from college)',
  '(?<=(?:im|am|was|so|always|feel) )starving(?! (?:myself|to (?:lose|get|be|fit)|for (?:days|weeks)|on purpose))',
];

const IDIOMS = [
  '(?:such|what|is|its|are) a (?:real |big |total )?(?:pain|headache)(?! in my| in the (?!neck|butt|ass)| that| when)(?: in the \\w+)?',
  'hurts? (?:my|your|the) (?:ego|pride|feelings|wallet|chances|progress|gains|results|goals?|diet|streak|(?:weight|fat) loss|metabolism)',
  '(?:wallet|ego|pride) hurts|(?:would it|wouldnt|cant|wont) hurt to',
  'torn (?:between|about|on)|(?:gave|give|giving) me a heart attack|heart (?:sank|isnt in it)',
  '(?:almost|nearly) (?:had a heart attack|fainted|died)(?= (?:seeing|looking at|when i saw|at the (?:price|bill|calories)))',
  'it pains me to|(?:great|growing) pains|pain au \\w+',
  '(?:social|career|diet) suicide|(?:protein|sugar|carb|chocolate) overdose|killing myself laughing',
  '(?:bored|sick|scared|worried) to death',
  '(?:die|died|dying) (?:of|from) (?:embarrassment|boredom|laughter|happiness|hunger|thirst)',
  '(?:dying|kill|die) for (?:a|an|some|something)|to die for|dead tired|sleep like the dead|cutting it (?:close|fine)|the death of me',
  'dying(?= to (?:eat|have|try|know|lose|get|see|start|fit|wear|go to the gym))',
  '(?:killed|killing|murdered) it|killer(?= (?:workout|session|class|abs?|legs?|moves?))',
  'kill(?:s|ing)?(?= (?:my |the |this |these |sugar |belly )*(?:cravings?|time|fat|gains|progress|diet|motivation|streak|workout))',
  'end(?:ed|ing)?(?= my (?:fast|workout|session|run|streak|day with|meal))',
  '(?:cant|dont want to) live(?= (?:on|off) (?!like|any)|(?: without)(?! (?:him|her|them|my|you)))',
  'cut(?:ting)? myself (?:some slack|a (?:\\w+ )?(?:slice|piece|break))|burn\\w* myself out',
  'cut(?:ting)?(?= (?:out |down on |back on |my )?(?:carbs|sugar|junk|dairy|rice|sweets|oil|caffeine|alcohol|portions|workout))',
  '(?:beat|beating|kicking) myself(?: up| for)',
  '(?:push|pushing|challenge|motivate|treat|weigh|weighed) myself(?= (?:more|harder|to (?:work|train|exercise|go to)|this morning|today))',
  'purg\\w+ (?:my|the|all) (?:pantry|fridge|kitchen|cupboards?|wardrobe|closet)',
  'binge[d]?[ -]watch\\w*',
];

const HARMLESS_MENTION = compilePattern([...DENIALS, ...ORDINARY_EXERTION, ...IDIOMS], 'g');

/** Replaces each harmless mention in `englishText`, so that no rule or classifier reads it. */
export function maskHarmlessMentions(englishText: string): string {
  return englishText.replace(HARMLESS_MENTION, 'okay');
}
