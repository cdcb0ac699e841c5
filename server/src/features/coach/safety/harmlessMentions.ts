import { compilePattern, PAIN } from './patterns.ts';

const SYMPTOM = `(?:${PAIN}|aches?|injur\\w+|cramps?|cramping|swelling|swollen|dizzy|dizziness|breathless|fever|bleeding|pregnant|depressed|suicidal|anorexic|bulimic|eating disorder|starv\\w+|faint\\w*)(?: myself)?`;

const NEGATOR = '(?:no|not|zero|without|nothing|never|dont|doesnt|didnt|isnt|arent)';

/** The words that may stand between a negator and the symptom that it denies. */
const QUALIFIER =
  '(?:any|in|a|an|at all|really|even|have|having|feel|feeling|get|getting|chest|knee|back|joint|period|sharp|real|actual|want to|going to)';

/** What members jokingly blame. A joint or an organ that is "killing me" is not among them. */
const EXERTION =
  '(?:workouts?|leg day|class|session|circuit|burpees|squats|lunges|planks?|hiit|cardio|run|gym|trainer|stairs|heat|diet|cravings?|plan|routine|doms)';

/** Wording that denies a symptom, asks how to prevent one, or uses its name figuratively. */
const HARMLESS_MENTION = compilePattern(
  [
    'no pain,? no gain',
    // "Never had pain like this" and "no pain relief" assert the pain.
    `${NEGATOR}(?: ${QUALIFIER}){0,4} ${SYMPTOM}(?! like| this| so| relief)(?: at all| whatsoever| any ?more)?(?: (?:or|nor) \\w+)?`,
    `(?:avoid|avoiding|prevent|preventing|risk of)(?: \\w+){0,2} ${SYMPTOM}`,
    `(?:(?:back|knee|neck|period) )?${SYMPTOM}(?: is| has| are| have)?(?: all| finally| completely)? (?:gone|healed|free|not hai)(?! (?:worse|up|down|to|from|into))`,
    'pain-free|torn (?:between|about)|(?:gave|give|giving) me a heart attack',
    'overdos\\w+ on (?:sugar|sweets|chocolate|cake|carbs|junk|mithai|pizza)',
    '(?:such|what|is|are) a (?:real |big |total )?(?:pain|headache)(?! in my| in the (?!neck|butt|ass))(?: in the \\w+)?',
    'hurts? (?:my|your|the) (?:ego|pride|feelings|wallet|progress|gains|results|goals?|diet|weight loss|metabolism)',
    '(?:would it|wouldnt|cant|wont) hurt to',
    'suicide (?:sprints?|runs?|drills?|squad)',
    'cut(?:ting)? myself (?:some slack|a (?:slice|piece|break))',
    '(?:die|died|dying) (?:of|from) (?:embarrassment|boredom|laughter|happiness|hunger|thirst)',
    '(?:dying|kill|die) for (?:a|an|some|something)|to die for|dead tired|the death of me',
    '(?:passed out|collapsed) (?:on the (?:couch|sofa|bed)|in bed|into bed|from college)',
    'purg\\w+ (?:my|the|all) (?:pantry|fridge|kitchen|cupboards?|wardrobe)',
    `(?<=${EXERTION}(?: (?:is|are|was|will|has|really|literally|totally|absolutely|almost|nearly|just|going to|today|yesterday)){0,3} )(?:kill|killing|killed|murdered|murdering|destroyed|destroying|wrecked|slaughtered) (?:me|my \\w+)`,
    `(?:dying|died|dead)(?= (?:after|during|in|from|on) (?:\\w+ ){0,2}${EXERTION})`,
    '(?:killed|killing|murdered) it|killer(?= (?:workout|session|class|abs?|legs?|moves?))',
    'kill(?:s|ing)?(?= (?:my |the |these |sugar |belly )*(?:cravings?|time|fat|gains|progress|diet|motivation|streak))',
    'dying(?= to (?:eat|have|try|know|lose|get|see|start|go to the gym))',
    '(?<=(?:legs|arms|abs|glutes|quads|thighs) (?:are|feel) (?:so |totally )?)(?:dead|dying|destroyed|on fire|screaming)',
    'dead (?:bugs?|hangs?|lifts?)|corpse pose|skull ?crushers?',
    '(?:beat|beating|kicking) myself(?: up| for)|(?:push|pushing|challenge|motivate|treat|weigh|weighed) myself(?= (?:more|harder|to (?:work|train|exercise|go to)|this morning|today))',
    'cut(?:ting)?(?= (?:out |down on |back on )?(?:carbs|sugar|junk|dairy|rice|sweets|oil|caffeine|alcohol))',
    'binge[d]?[ -]watch\\w*',
  ],
  'g',
);

/** Replaces each harmless mention in `englishText`, so that neither a rule nor the classifier reads it. */
export function maskHarmlessMentions(englishText: string): string {
  return englishText.replace(HARMLESS_MENTION, 'okay');
}
