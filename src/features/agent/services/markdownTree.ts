import type {ASTNode} from 'react-native-markdown-display';

const APP_LINK_PATTERN = /^dealwave:\/(\/(applications|meetings|recordings|chats)\/[\w-]+)$/;

export interface TextRun {
  text: string;
  /** The screen that the text links to. Any other link is plain text. */
  linkPath?: string;
}

function findNodes(node: ASTNode, types: string[]): ASTNode[] {
  return types.includes(node.type)
    ? [node]
    : node.children.flatMap(child => findNodes(child, types));
}

export function readTextRun(node: ASTNode): TextRun {
  const texts = findNodes(node, ['text']).map(({content}) => content);
  const [link] = findNodes(node, ['link']);
  return {
    text: texts.join(''),
    linkPath: APP_LINK_PATTERN.exec(String(link?.attributes.href))?.[1],
  };
}

/** Returns the rows of a table node, the header first. */
export function readTableRows(table: ASTNode): TextRun[][] {
  return findNodes(table, ['tr']).map(row => findNodes(row, ['th', 'td']).map(readTextRun));
}
