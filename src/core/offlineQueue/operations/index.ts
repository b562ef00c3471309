import type {OperationDefinition} from '../types';
import {COMMENT_OPERATIONS} from './commentOperations';
import {HINT_OPERATIONS} from './hintOperations';
import {MEETING_OPERATIONS} from './meetingOperations';
import {MESSAGE_OPERATIONS} from './messageOperations';
import {RECORDING_OPERATIONS} from './recordingOperations';
import {STAGE_OPERATIONS} from './stageOperations';

const OPERATIONS = {
  ...COMMENT_OPERATIONS,
  ...HINT_OPERATIONS,
  ...MEETING_OPERATIONS,
  ...MESSAGE_OPERATIONS,
  ...RECORDING_OPERATIONS,
  ...STAGE_OPERATIONS,
};

type Definitions = typeof OPERATIONS;

/** A write to enqueue, as a union discriminated by `kind`. */
export type Operation = {
  [Kind in keyof Definitions]: {kind: Kind; payload: Parameters<Definitions[Kind]['getRowKey']>[0]};
}[keyof Definitions];

export function getDefinition({kind}: Operation): OperationDefinition<Operation['payload']> {
  return OPERATIONS[kind];
}
