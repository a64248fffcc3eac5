import * as v from 'valibot';

import { LEVELS, SIGNAL_TYPES, SPEECH_TOPICS, type Meaning } from '../../../src/domain/content';
import { getPhraseFile, type Fault } from './fault';

const IdSchema = v.pipe(v.string(), v.regex(/^[a-z0-9_]+$/));

const TextSchema = v.pipe(
  v.string(),
  v.nonEmpty(),
  v.check((text) => text === text.trim(), 'Leading or trailing whitespace'),
);

const PhraseSchema = v.strictObject({ id: IdSchema, textEn: TextSchema, textFr: TextSchema });

const COMMON_FIELDS = {
  id: IdSchema,
  levels: v.pipe(v.array(v.picklist(LEVELS)), v.nonEmpty()),
  isEssential: v.boolean(),
  sortOrder: v.pipe(v.number(), v.integer()),
  sourceText: TextSchema,
  note: v.nullable(TextSchema),
  action: v.nullable(IdSchema),
  illustrationId: v.nullable(IdSchema),
  phrases: v.pipe(v.array(PhraseSchema), v.minLength(1), v.maxLength(4)),
};

const InstructionSchema = v.strictObject({
  ...COMMON_FIELDS,
  kind: v.literal('instruction'),
  choiceGroupId: IdSchema,
});

const LearnerSaysSchema = v.strictObject({
  ...COMMON_FIELDS,
  kind: v.literal('learnerSays'),
  choiceGroupId: v.null(),
  topic: v.picklist(SPEECH_TOPICS),
});

const SignalSchema = v.pipe(
  v.strictObject({
    ...COMMON_FIELDS,
    kind: v.literal('signal'),
    choiceGroupId: v.nullable(IdSchema),
    illustrationId: IdSchema,
    signalType: v.picklist(SIGNAL_TYPES),
  }),
  v.check(
    ({ signalType, choiceGroupId }) => (signalType === 'driver_arm') === (choiceGroupId === null),
    'choiceGroupId must be null exactly when signalType is driver_arm',
  ),
);

export const TranslationSchema = v.strictObject({ text: TextSchema, note: v.nullable(TextSchema) });

function getMeaningSchema(collectionId: Meaning['collectionId']): v.GenericSchema {
  if (collectionId === 'learner_says') return LearnerSaysSchema;
  return collectionId === 'signals' ? SignalSchema : InstructionSchema;
}

/** Returns one message per issue, each prefixed with the path of its field. */
export function listSchemaIssues(schema: v.GenericSchema, value: unknown): string[] {
  const { issues = [] } = v.safeParse(schema, value);
  return issues.map((issue) => `${v.getDotPath(issue) ?? 'record'}: ${issue.message}`);
}

export function checkSchema(meanings: readonly Meaning[]): Fault[] {
  return meanings.flatMap(({ collectionId, ...record }) =>
    listSchemaIssues(getMeaningSchema(collectionId), record).map((message) => ({
      file: getPhraseFile({ collectionId }),
      id: record.id,
      message,
    })),
  );
}
