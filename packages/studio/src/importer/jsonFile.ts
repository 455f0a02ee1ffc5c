/**
 * Reads JSON as people save it: in any encoding that Windows offers, with
 * comments and trailing commas. Every problem names its line and its field.
 */
import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import { closest, distance } from 'fastest-levenshtein';
import {
  type Node,
  type ParseError,
  parseTree,
  printParseErrorCode
} from 'jsonc-parser';
import type { z } from 'zod';

import { foldSpelling } from './fields';
import { FileProblem, type Findings } from './findings';
import { readFolderFile } from './folder';
import { describeIssue } from './issueWording';

const MAX_JSON_BYTES = 1_000_000;
const MAX_DEPTH = 16;
const MAX_TYPO_DISTANCE = 2;
const MIN_TYPO_LENGTH = 5;

export type FieldPath = readonly PropertyKey[];

const fieldName = (path: FieldPath): string =>
  path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');

export class JsonFile {
  /** With field names spelt our way, text trimmed, and nulls left out. */
  readonly value: unknown;
  private readonly offsets = new Map<string, number>();

  private constructor(
    private readonly name: string,
    private readonly text: string,
    private readonly fields: string[],
    private readonly findings: Findings
  ) {
    this.value = this.convert(this.parse(), []);
  }

  /** `fields` are the names that may appear, at any depth. */
  static async read(
    name: string,
    fields: string[],
    findings: Findings
  ): Promise<JsonFile> {
    const file = await findings.about(name, async () => {
      const bytes = await readFolderFile(findings.folder, name, MAX_JSON_BYTES);
      // A byte order mark overrides this label.
      const label = isUtf8(bytes) ? 'utf-8' : 'windows-1252';
      const text = decodeBuffer(bytes, { transportLayerEncodingLabel: label });
      return new JsonFile(name, text, fields, findings);
    });
    return file ?? findings.settle<never>(undefined);
  }

  problemAt(path: FieldPath, text: string): void {
    this.findings.problem(`${this.place(path)}: ${text}.`);
  }

  check<T>(schema: z.ZodType<T>): T | undefined {
    const result = schema.safeParse(this.value, { error: describeIssue });
    for (const { path, message } of result.error?.issues ?? []) {
      this.problemAt(path, message);
    }
    return result.data;
  }

  private lineAt(offset: number): number {
    return this.text.slice(0, offset).split(/\r\n?|\n/).length;
  }

  /** A missing field is placed at the object that lacks it. */
  private place(path: FieldPath): string {
    if (path.length === 0) return this.name;
    const offset =
      this.offsets.get(fieldName(path)) ??
      this.offsets.get(fieldName(path.slice(0, -1)));
    return `${this.name} line ${this.lineAt(offset ?? 0)}, ${fieldName(path)}`;
  }

  private parse(): Node {
    const errors: ParseError[] = [];
    const root = parseTree(this.text, errors, { allowTrailingComma: true });
    const [first] = errors;
    if (!first) return root!;
    const cause = printParseErrorCode(first.error)
      .replace(/\B[A-Z]/g, ' $&')
      .toLowerCase();
    const found = this.text.slice(first.offset).slice(0, 20).split(/\r|\n/)[0];
    const hint = /^['‘“„]/.test(found!) ? '. Use straight double quotes' : '';
    throw new FileProblem(
      `is not valid JSON at line ${this.lineAt(first.offset)}: ${cause} at ${found || 'the end'}${hint}`
    );
  }

  private convert(node: Node, path: FieldPath): unknown {
    if (path.length > MAX_DEPTH) throw new FileProblem('is nested too deeply');
    this.offsets.set(fieldName(path), node.offset);
    if (node.type === 'object') return this.convertObject(node, path);
    if (node.type === 'array') {
      return node.children!.map((item, at) =>
        this.convert(item, [...path, at])
      );
    }
    const value: unknown = node.value ?? undefined;
    return typeof value === 'string' ? value.trim().normalize() : value;
  }

  private convertObject(node: Node, path: FieldPath): object {
    const object: Record<string, unknown> = {};
    const strangers: string[] = [];
    for (const property of node.children!) {
      const [keyNode, valueNode] = property.children as [Node, Node];
      const key = String(keyNode.value);
      const field = this.fields.find(
        (name) => foldSpelling(name) === foldSpelling(key)
      );
      if (field) {
        const isRepeat = field in object;
        object[field] = this.convert(valueNode, [...path, field]);
        if (isRepeat) this.problemAt([...path, field], 'Appears twice');
      } else {
        this.offsets.set(fieldName([...path, key]), keyNode.offset);
        strangers.push(key);
      }
    }
    for (const key of strangers) this.judgeStranger(key, object, path);
    return object;
  }

  /** A misspelt `releasedAt`, if ignored, would release a pack early. */
  private judgeStranger(key: string, object: object, path: FieldPath): void {
    const meant = closest(key, this.fields);
    const isTypo =
      key.length >= MIN_TYPO_LENGTH &&
      distance(foldSpelling(key), foldSpelling(meant)) <= MAX_TYPO_DISTANCE &&
      !(meant in object);
    if (isTypo) this.problemAt([...path, key], `Write "${meant}" instead`);
    else this.findings.note(`${this.name}: the field "${key}" is not used.`);
  }
}
