export const agent = {
  consent: {
    title: 'Turn on AI features?',
    explanation:
      'Application data, your questions and your recordings are sent to the AI model on this platform’s server.',
    explanation_founder:
      'Your application data, deck, logo and website are sent to the AI model on this platform’s server.',
    scope: {
      title: 'It sees only what you see',
      body: 'Your access rights apply to every answer.',
      body_founder: 'It works on your own applications only.',
    },
    control: {
      title: 'You confirm every change',
      title_founder: 'You choose what to publish',
      body: 'Nothing on your board moves on its own.',
      body_founder: 'No fund sees a pitch until you publish it.',
    },
    withdrawal: {
      title: 'Withdraw at any time',
      body: 'Turn it off in Settings and running work stops.',
    },
    accept: 'Accept',
    decline: 'Decline',
  },
  errors: {
    model_timeout: 'The AI model took too long to answer. Try again.',
    model_busy: 'The AI model is busy. Try again in a moment.',
    model_unavailable: 'The AI model cannot be reached. Try again later.',
    model_empty_reply: 'The AI model sent an empty answer. Try again.',
    model_invalid_reply: 'The AI model sent an answer that could not be read. Try again.',
  },
} as const;
