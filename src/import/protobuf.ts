import {PbfReader} from 'pbf';

const VARINT_WIRE_TYPE = 0;
const LENGTH_DELIMITED_WIRE_TYPE = 2;

/** The getters throw if the field has another wire type. The last occurrence of a field wins. */
export type ProtobufMessage = {
  getInteger: (fieldNumber: number) => number | undefined;
  getBytes: (fieldNumber: number) => Uint8Array | undefined;
  getRepeatedBytes: (fieldNumber: number) => Uint8Array[];
};

/** `null` stands for a fixed-width value. */
type FieldValue = number | Uint8Array | null;

function readValue(reader: PbfReader, wireType: number): FieldValue {
  switch (wireType) {
    case VARINT_WIRE_TYPE:
      return reader.readVarint(true);
    case LENGTH_DELIMITED_WIRE_TYPE:
      return reader.readBytes();
    default:
      reader.skip(wireType);
      return null;
  }
}

function readFields(bytes: Uint8Array): {fieldNumber: number; value: FieldValue}[] {
  const reader = new PbfReader(bytes);
  const fields = [];
  while (reader.pos < bytes.length) {
    const tag = reader.readVarint();
    fields.push({fieldNumber: tag >>> 3, value: readValue(reader, tag & 0b111)});
  }
  // pbf returns a truncated field without an error, which would shorten a secret.
  if (reader.pos !== bytes.length) {
    throw new Error(`The last field ends at offset ${reader.pos} of ${bytes.length} bytes`);
  }
  return fields;
}

/** Throws if `bytes` is not a complete protobuf message. */
export function decodeProtobuf(bytes: Uint8Array): ProtobufMessage {
  const fields = readFields(bytes);

  function getValues<Value extends FieldValue>(
    fieldNumber: number,
    hasExpectedType: (value: FieldValue) => value is Value,
  ): Value[] {
    const values = fields
      .filter(field => field.fieldNumber === fieldNumber)
      .map(({value}) => value);
    if (!values.every(hasExpectedType)) {
      throw new Error(`Field ${fieldNumber} has an unexpected wire type`);
    }
    return values;
  }

  const getRepeatedBytes = (fieldNumber: number) =>
    getValues(fieldNumber, value => typeof value === 'object' && value !== null);

  return {
    getInteger: fieldNumber => getValues(fieldNumber, value => typeof value === 'number').pop(),
    getBytes: fieldNumber => getRepeatedBytes(fieldNumber).pop(),
    getRepeatedBytes,
  };
}
