import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {attempt} from 'es-toolkit';
import plist from 'plist';
import {readProjectFiles} from './readProjectFiles';

registerDynamicLanguage({kotlin, swift});

/** The parser recovers from an error with an ERROR node, or by inserting an empty token. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const isInsertedToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isInsertedToken) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

function parseSource(language: string, text: string): void {
  const [error] = findSyntaxErrors(parse(language, text).root());
  if (error)
    throw new SyntaxError(
      `syntax error on line ${error.range().start.line + 1}`,
    );
}

function parseXml(text: string): void {
  new DOMParser({onError: onWarningStopParsing}).parseFromString(
    text,
    'text/xml',
  );
}

const PARSERS: Record<string, (text: string) => unknown> = {
  '*.swift': text => parseSource('swift', text),
  '*.kt': text => parseSource('kotlin', text),
  '*.{xml,storyboard,xcscheme,svg,plist,entitlements,xcprivacy}': parseXml,
  '*.{plist,entitlements,xcprivacy}': plist.parse,
  '*.json': JSON.parse,
};

export function checkSyntax(rootDirectory: string): string[] {
  return Object.entries(PARSERS).flatMap(([pattern, parseText]) =>
    readProjectFiles(rootDirectory, `{ios,android}/**/${pattern}`).flatMap(
      ({filePath, text}) => {
        const [error] = attempt<unknown, Error>(() => parseText(text));
        return error ? [`${filePath}: ${error.message}`] : [];
      },
    ),
  );
}
