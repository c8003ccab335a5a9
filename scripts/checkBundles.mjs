// Fails if a production bundle holds anything of dev/ or the stand-ins. What it looks for is read
// from those files: each exported name and phrase that the product's own source doesn't have.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

const BUNDLES = ['web', 'phone', 'server'].map((name) => join(process.argv[2] ?? 'dist', name));
const PRODUCT = ['app', 'src', 'core', 'backend/src', 'assets', 'public'];
const TOOLING = ['dev', 'test/standIns'];

/** Long enough that no library has it by chance, and plain enough that no minifier respells it. */
const TELLING = /^[\w@.,:() -]{12,}$/;
const PHRASE = /\w [a-z]+ \w|\w@\w|^porchnote./;

function filesIn(folder, pattern) {
  return readdirSync(folder, { recursive: true })
    .filter((name) => pattern.test(name) && !/^(node_modules|\.)/.test(name))
    .map((name) => join(folder, name))
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }));
}

function telltalesOf({ path, text }) {
  const found = [...text.matchAll(/^export (?:async )?(?:class|function|const) (\w+)/gm)].map(
    ([, name]) => name,
  );
  const visit = (node) => {
    if (ts.isStringLiteralLike(node) && PHRASE.test(node.text)) found.push(node.text);
    ts.forEachChild(node, visit);
  };
  visit(ts.createSourceFile(path, text, ts.ScriptTarget.Latest));
  return [...new Set(found)].map((telltale) => ({ telltale, source: path }));
}

const product = PRODUCT.flatMap((folder) => filesIn(folder, /\.(tsx?|js|json|html)$/));
const telltales = TOOLING.flatMap((folder) => filesIn(folder, /\.tsx?$/))
  .flatMap(telltalesOf)
  .filter(
    ({ telltale }) =>
      TELLING.test(telltale) && !product.some(({ text }) => text.includes(telltale)),
  );

const problems = BUNDLES.flatMap((folder) => {
  const files = filesIn(folder, /\.(m?js|json|html|sql)$/);
  if (!files.some(({ path }) => path.endsWith('js'))) return `${folder} holds no bundle.`;
  return files.flatMap(({ path, text }) =>
    telltales
      .filter(({ telltale }) => text.includes(telltale))
      .map(({ telltale, source }) => `${path} holds "${telltale}" from ${source}.`),
  );
});

console.log(
  problems.join('\n') ||
    `No bundle holds any of ${telltales.length} names and phrases of the tooling.`,
);
process.exitCode = problems.length > 0 ? 1 : 0;
