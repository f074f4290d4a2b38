import * as v from 'valibot';

/** The version of every stored document. docs/development.md describes how to change it. */
const STORED_DATA_VERSION = 1;

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() }),
);

type DecodedDocument<Data> = { status: 'ready'; data: Data } | { status: 'unreadable' | 'newer' };

export function encodeDocument(data: unknown): string {
  return JSON.stringify({ version: STORED_DATA_VERSION, data });
}

export function decodeDocument<Data>(
  text: string,
  schema: v.GenericSchema<unknown, Data>,
): DecodedDocument<Data> {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { status: 'unreadable' };
  if (envelope.output.version > STORED_DATA_VERSION) return { status: 'newer' };

  const content = v.safeParse(schema, envelope.output.data, { abortEarly: true });
  return content.success ? { status: 'ready', data: content.output } : { status: 'unreadable' };
}
