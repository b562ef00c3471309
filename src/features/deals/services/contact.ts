import type {PrivateDeal} from '@core/api/generated';

export interface ContactValues {
  contactName: string;
  contactEmail: string;
}

type Contact = Pick<PrivateDeal, keyof ContactValues>;

export function buildContactValues(contact: Contact): ContactValues {
  return {contactName: contact.contactName ?? '', contactEmail: contact.contactEmail ?? ''};
}

export function parseContactValues(values: ContactValues): Contact {
  return {
    contactName: values.contactName.trim() || null,
    contactEmail: values.contactEmail.trim() || null,
  };
}
