export const applications = {
  findings: {strength: 'Strength: {{text}}', risk: 'Risk: {{text}}'},
  likes: {describeLike: 'Like {{name}}', describeUnlike: 'Remove your like of {{name}}'},
} as const;
