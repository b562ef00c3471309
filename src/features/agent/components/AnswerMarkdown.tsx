import {useLinkTo} from '@react-navigation/native';
import {Fragment, memo, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import {AppText, Icon, Touchable} from '@shared/components';
import {useTheme} from '@shared/hooks/useTheme';

import {readTableRows, readTextRun, type TextRun} from '../services/markdownTree';
import {AnswerTable} from './AnswerTable';

// The library's default parser would rewrite users' text, such as "(c)" to "©".
const PARSER: unknown = MarkdownIt({typographer: false});

function BlockStack({children}: PropsWithChildren): ReactElement {
  const {tw} = useTheme();
  return <View style={tw`gap-1.5`}>{children}</View>;
}

function SectionHeading({text, linkPath, isFirst}: TextRun & {isFirst: boolean}): ReactElement {
  const {tw} = useTheme();
  const openLink = useLinkTo();
  if (!linkPath) {
    return (
      <AppText role="heading" variant="subheading" style={!isFirst && tw`mt-4`}>
        {text}
      </AppText>
    );
  }
  return (
    <Touchable
      role="link"
      aria-label={text}
      onPress={() => openLink(linkPath)}
      style={tw`-my-1.5 min-h-11 flex-row items-center gap-1`}>
      <AppText variant="subheading" color="primary" style={tw`shrink`}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={17} color="primary" />
    </Touchable>
  );
}

function BulletItem({children}: PropsWithChildren): ReactElement {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row gap-2 pl-0.5`}>
      <AppText aria-hidden color="secondary" style={tw`text-[14px] leading-5`}>
        •
      </AppText>
      <AppText style={tw`flex-1 text-[14px] leading-5`}>{children}</AppText>
    </View>
  );
}

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.key}>{children}</Fragment>
);
const renderStack: RenderFunction = (node, children) => (
  <BlockStack key={node.key}>{children}</BlockStack>
);

// Only headings and table cells can link, and only to the app's own screens.
const RENDER_RULES: RenderRules = {
  body: renderStack,
  bullet_list: renderStack,
  textgroup: renderChildren,
  link: renderChildren,
  blocklink: () => null,
  image: () => null,
  text: node => node.content,
  paragraph: (node, children) => <AppText key={node.key}>{children}</AppText>,
  em: (node, children) => (
    <AppText key={node.key} variant="caption" color="secondary">
      {children}
    </AppText>
  ),
  heading3: node => (
    <SectionHeading key={node.key} isFirst={node.index === 0} {...readTextRun(node)} />
  ),
  heading4: (node, children) => (
    <AppText key={node.key} role="heading" weight="semibold">
      {children}
    </AppText>
  ),
  list_item: (node, children) => <BulletItem key={node.key}>{children}</BulletItem>,
  table: node => <AnswerTable key={node.key} rows={readTableRows(node)} />,
};

interface AnswerMarkdownProps {
  markdown: string;
}

// Memoised because the library gives every node a new key on each parse.
export const AnswerMarkdown = memo(({markdown}: AnswerMarkdownProps): ReactElement => (
  <Markdown markdownit={PARSER} rules={RENDER_RULES}>
    {markdown}
  </Markdown>
));
