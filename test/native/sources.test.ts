import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { widgetSnapshot } from '@fourmost/core/widgets';
import { z } from 'zod';
import { APP } from './prebuild';

registerDynamicLanguage({ swift, kotlin });

const LANGUAGES: Record<string, string> = { '.swift': 'swift', '.kt': 'kotlin' };

const FILES = ['modules', 'targets']
  .flatMap((folder) =>
    readdirSync(join(APP, folder), { recursive: true }).map((file) => join(folder, String(file))),
  )
  .filter((file) => extname(file) in LANGUAGES);

const treeOf = (file: string) =>
  parse(LANGUAGES[extname(file)]!, readFileSync(join(APP, file), 'utf8')).root();

/** The parser marks what it cannot place as an error, and what it finds missing as an empty leaf. */
const faultyLines = (node: SgNode): number[] =>
  node.kind() === 'ERROR' || (node.isLeaf() && !node.text())
    ? [node.range().start.line + 1]
    : node.children().flatMap(faultyLines);

test('the syntax check covers both languages, and sees a fault in each', () => {
  expect(new Set(FILES.map(extname))).toEqual(new Set(['.swift', '.kt']));
  expect(faultyLines(parse('swift', 'struct A { let a: [Int }').root())).not.toEqual([]);
  expect(faultyLines(parse('kotlin', 'class A { fun a( { }').root())).not.toEqual([]);
});

test.each(FILES)('%s parses', (file) => {
  expect(faultyLines(treeOf(file))).toEqual([]);
});

function shapeOfSchema(schema: unknown): unknown {
  if (schema instanceof z.ZodNullable) return { optional: shapeOfSchema(schema.unwrap()) };
  if (schema instanceof z.ZodArray) return [shapeOfSchema(schema.element)];
  if (schema instanceof z.ZodNumber) return 'Int';
  if (schema instanceof z.ZodString || schema instanceof z.ZodEnum) return 'String';
  const fields = Object.entries((schema as z.ZodObject).shape);
  return Object.fromEntries(fields.map(([name, field]) => [name, shapeOfSchema(field)]));
}

function shapeOfSwift(type: string, tree: SgNode): unknown {
  if (type.endsWith('?')) return { optional: shapeOfSwift(type.slice(0, -1), tree) };
  if (type.startsWith('[')) return [shapeOfSwift(type.slice(1, -1), tree)];
  const struct = tree.find({ rule: { kind: 'class_declaration', regex: `^struct ${type}:` } });
  if (!struct) return type === 'URL' ? 'String' : type;
  return Object.fromEntries(
    struct.findAll({ rule: { kind: 'property_declaration' } }).map((property) => {
      const [, name, fieldType] = /^let (\w+): (.+)$/.exec(property.text())!;
      return [name, shapeOfSwift(fieldType!, tree)];
    }),
  );
}

test('the Swift decoder has the fields and types of the snapshot', () => {
  const decoder = treeOf('targets/widgets/Snapshot.swift');
  expect(shapeOfSwift('Snapshot', decoder)).toEqual(shapeOfSchema(widgetSnapshot));
});
