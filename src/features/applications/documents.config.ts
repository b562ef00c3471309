export const DOCUMENT_KINDS = ['deck', 'financial_model', 'cap_table', 'other'] as const;

export const DOCUMENT_KIND_STYLES = {
  deck: {icon: 'presentation', tone: 'primary'},
  financial_model: {icon: 'sheet', tone: 'success'},
  cap_table: {icon: 'chart-pie', tone: 'accent'},
  other: {icon: 'file-text', tone: 'neutral'},
} as const;
