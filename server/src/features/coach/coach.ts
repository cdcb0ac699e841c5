import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';

import type { Dependencies } from '../../dependencies.ts';
import { createCatalogue } from './catalogue.ts';
import { createLanguageModel } from './languageModel.ts';
import { createSafetyReply } from './safety/replies.ts';
import { screenMessage } from './safety/screen.ts';
import type { CoachReply, CoachRequest } from './schemas.ts';
import { SKILLS } from './skills/index.ts';
import { askForDetails } from './skills/knowledge.ts';
import { createAnswer, type Turn } from './turn.ts';
import type { Analysis } from './understanding/analyzer.ts';
import { interpretMessage } from './understanding/followUps.ts';
import type { Intent } from './understanding/labels.ts';
import { createCoachModelLoader } from './understanding/model.ts';

const OPEN_ENDED_INTENTS = new Set<Intent | undefined>(['knowledge', 'motivation']);

const WARM_UP_TEXT = 'I had dal for lunch, and how much protein is left?';

/** Runs `createReply` under the member's quota, or throws. */
type QuotaGuard = (createReply: () => Promise<CoachReply>) => Promise<CoachReply>;

export interface Coach {
  /** Loads the model and runs it once, which otherwise delays the first reply by seconds. */
  warmUp: () => Promise<void>;
  /** A safety reply bypasses `guardQuota`. */
  replyToMessage: (
    request: Omit<CoachRequest, 'id'>,
    guardQuota?: QuotaGuard,
  ) => Promise<CoachReply>;
}

/** The model loads with `warmUp` or the first message. */
export function createCoach({
  config,
  database,
  pool,
  logger,
  getNow,
}: Pick<Dependencies, 'config' | 'database' | 'pool' | 'logger' | 'getNow'>): Coach {
  const getModel = createCoachModelLoader();
  const catalogue = createCatalogue(database, pool);
  const languageModel = createLanguageModel(config);

  async function askLanguageModel(message: string, turn: Turn): Promise<string | undefined> {
    try {
      return await languageModel?.(message, turn);
    } catch (error) {
      // A parser's error message quotes the output, which may contain health data.
      logger.warn(
        { errorName: (error as Error).name },
        'language model failed; using the built-in answer',
      );
      return undefined;
    }
  }

  async function runSkill(
    { text, timeZone, context = {} }: Omit<CoachRequest, 'id'>,
    analysis: Analysis,
  ): Promise<CoachReply> {
    const { intent, utterances, knowledgeMatches } = await interpretMessage(
      await getModel(),
      analysis,
      context.messages,
    );
    if (!intent) return askForDetails();
    const localTime = new TZDate(getNow(), timeZone);
    const today = format(localTime, 'yyyy-MM-dd');
    const turn = {
      utterances,
      context,
      today,
      hour: localTime.getHours(),
      knowledgeMatches,
      catalogue,
    };
    const generatedText = OPEN_ENDED_INTENTS.has(intent) && (await askLanguageModel(text, turn));
    return generatedText ? createAnswer(generatedText) : SKILLS[intent](turn);
  }

  return {
    async warmUp() {
      const model = await getModel();
      await screenMessage(model, await model.analyzeUtterance(model.parseUtterance(WARM_UP_TEXT)));
    },

    async replyToMessage(request, guardQuota = (createReply) => createReply()) {
      const model = await getModel();
      const analysis = await model.analyzeUtterance(model.parseUtterance(request.text));
      const category = await screenMessage(model, analysis, request.context?.profile);
      if (category) return createSafetyReply(category, request.timeZone);
      return guardQuota(() => runSkill(request, analysis));
    },
  };
}
