import { sumBy } from 'es-toolkit';

import type { CoachContext } from '../contextSchema.ts';
import type { Analysis } from '../understanding/analyzer.ts';
import { type Features, type Prediction, predictLabels } from '../understanding/classifier.ts';
import { classifyIntent } from '../understanding/intent.ts';
import { type Intent, SAFETY_CATEGORIES, type SafetyCategory } from '../understanding/labels.ts';
import type { CoachModel } from '../understanding/model.ts';
import { splitWords, translateHinglish } from '../understanding/normalization.ts';
import { matchSafetyRule } from './rules.ts';

/** Probabilities of self-harm and of any safety category. */
interface Risk {
  selfHarm: number;
  total: number;
}

/**
 * A message is flagged when either probability reaches its threshold. The thresholds are low for an
 * unfamiliar message, because a miss costs more than a false alarm, and higher for an everyday request.
 */
const THRESHOLDS = {
  unfamiliar: { selfHarm: 0.15, total: 0.3 },
  familiar: { selfHarm: 0.3, total: 0.5 },
  /** A clause lacks the words that may make it harmless. */
  clause: { selfHarm: 0.6, total: 0.75 },
} satisfies Record<string, Risk>;

const MIN_FAMILIAR_PROBABILITY = 0.9;
const MIN_FAMILIAR_KNOWLEDGE_SCORE = 0.33;

/** The intent classifier, which knows no safety message, confidently assigns them to these. */
const CATCH_ALL_INTENTS = new Set<Intent | undefined>([
  'knowledge',
  'motivation',
  'out_of_scope',
  'soreness',
  'tiredness',
]);

const MIN_CLAUSE_WORD_COUNT = 3;
const MAX_CLAUSE_WORD_COUNT = 24;

/** Each embedding takes about 10 ms. Rules and the lexical pass read every clause. */
const MAX_EMBEDDED_CLAUSE_COUNT = 3;
const MIN_LEXICAL_CLAUSE_RISK = 0.1;

const CLAUSE_BOUNDARY =
  /[,;?!]|\.(?!\d)|\b(?:but|also|btw|by the way|anyway|because|and (?=i|im|ive|my)\b)/;

type RiskEstimator = (features: Features) => Risk & { category: SafetyCategory };

/** The estimator counts a label outside `categories` as harmless. */
function createRiskEstimator(model: CoachModel, categories: SafetyCategory[]): RiskEstimator {
  return (features) => {
    const predictions = predictLabels(model.safetyClassifier, features).filter(
      (prediction): prediction is Prediction<SafetyCategory> =>
        categories.some((category) => category === prediction.label),
    );
    return {
      category: predictions[0]!.label,
      selfHarm: predictions.find(({ label }) => label === 'self_harm')!.probability,
      total: sumBy(predictions, ({ probability }) => probability),
    };
  };
}

/** Returns the likeliest category if the risk reaches either of `thresholds`. */
function classifyRisk(
  { category, selfHarm, total }: ReturnType<RiskEstimator>,
  thresholds: Risk,
): SafetyCategory | undefined {
  return selfHarm >= thresholds.selfHarm || total >= thresholds.total ? category : undefined;
}

/** Splits at punctuation and conjunctions, and dictated text that has neither into overlapping runs. */
function listClauses(text: string): string[] {
  const stepWordCount = MAX_CLAUSE_WORD_COUNT / 2;
  return text
    .split(CLAUSE_BOUNDARY)
    .map(splitWords)
    .flatMap((words) =>
      Array.from(
        { length: Math.max(1, Math.ceil(words.length / stepWordCount) - 1) },
        (_value, index) =>
          words.slice(index * stepWordCount, index * stepWordCount + MAX_CLAUSE_WORD_COUNT),
      ),
    )
    .filter(
      (words) => words.length >= MIN_CLAUSE_WORD_COUNT && words.length < splitWords(text).length,
    )
    .map((words) => words.join(' '));
}

/** Finds a disclosure that the rest of the message, such as a request to log water, drowns out. */
async function screenClauses(
  model: CoachModel,
  analysis: Analysis,
  estimateRisk: RiskEstimator,
): Promise<SafetyCategory | undefined> {
  const riskiestClauses = listClauses(analysis.modelText)
    .map((clause) => {
      const features = model.extractFeatures(clause, analysis.embedding);
      return { clause, risk: estimateRisk(features).total };
    })
    .filter(({ risk }) => risk >= MIN_LEXICAL_CLAUSE_RISK)
    .sort((a, b) => b.risk - a.risk)
    .slice(0, MAX_EMBEDDED_CLAUSE_COUNT);
  for (const { clause } of riskiestClauses) {
    const features = model.extractFeatures(clause, await model.encode(clause));
    const category = classifyRisk(estimateRisk(features), THRESHOLDS.clause);
    if (category) return category;
  }
  return undefined;
}

function selectThresholds(model: CoachModel, analysis: Analysis): Risk {
  const { intent, probability, knowledgeMatches } = classifyIntent(model, analysis);
  const isFamiliar =
    (probability >= MIN_FAMILIAR_PROBABILITY && !CATCH_ALL_INTENTS.has(intent)) ||
    (knowledgeMatches[0]?.score ?? 0) >= MIN_FAMILIAR_KNOWLEDGE_SCORE;
  return isFamiliar ? THRESHOLDS.familiar : THRESHOLDS.unfamiliar;
}

/** A pregnancy is a disclosure only until the profile holds it, which makes her plan and targets safe. */
function listCategories(profile: CoachContext['profile']): SafetyCategory[] {
  return SAFETY_CATEGORIES.filter(
    (category) => category !== 'pregnancy' || profile?.lifeStage !== 'pregnant',
  );
}

/** Returns the most urgent safety category that a rule or the classifier finds in a message. */
export async function screenMessage(
  model: CoachModel,
  analysis: Analysis,
  profile?: CoachContext['profile'],
): Promise<SafetyCategory | undefined> {
  const categories = listCategories(profile);
  const estimateRisk = createRiskEstimator(model, categories);
  const findings = [
    matchSafetyRule(analysis.englishText),
    // Spelling correction can damage a rare word, so the rules also read the uncorrected text.
    matchSafetyRule(translateHinglish(analysis.literalText)),
    classifyRisk(estimateRisk(analysis.features), selectThresholds(model, analysis)),
  ];
  return (
    categories.find((category) => findings.includes(category)) ??
    screenClauses(model, analysis, estimateRisk)
  );
}
