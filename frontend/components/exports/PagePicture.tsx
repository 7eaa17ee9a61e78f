import { type ReactElement, useMemo } from 'react';
import { parse, SvgAst, type XmlAST } from 'react-native-svg';

import { fontFamily } from '@/domain/documents/page/html';
import { unescapeText } from '@/domain/documents/page/svg';
import type { Face } from '@/domain/documents/type/measure';

const FILL = { width: '100%', height: '100%' };

/** react-native-svg reads neither style sheets nor entities, so faces and users' text are spelt out for it. */
function spellOut(node: XmlAST): XmlAST {
  const { class: face, ...props } = node.props;
  node.props = face ? { ...props, fontFamily: fontFamily(face as Face) } : props;
  node.children = node.children.map((child) =>
    typeof child === 'string' ? unescapeText(child) : spellOut(child),
  );
  return node;
}

/** A document's page, as large as its parent. */
export function PagePicture({ svg }: { svg: string }): ReactElement {
  return useMemo(() => <SvgAst ast={parse(svg, spellOut)} override={FILL} />, [svg]);
}
