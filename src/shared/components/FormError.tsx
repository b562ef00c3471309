import type {ReactElement} from 'react';

import {Callout} from './Callout';

interface FormErrorProps {
  message: string | undefined;
}

/** Shows a failed save that belongs to no single field. */
export function FormError({message}: FormErrorProps): ReactElement | null {
  return message ? <Callout tone="danger" message={message} /> : null;
}
