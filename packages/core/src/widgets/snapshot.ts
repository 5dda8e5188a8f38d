import { z } from 'zod';
import { QUADRANTS } from '../matrix/quadrants';

const text = z.string();

const widgetTask = z.object({ id: text, title: text, due: text.nullable(), link: text });

const widgetQuadrant = z.object({
  id: z.enum(QUADRANTS),
  name: text,
  count: z.int(),
  /** Null for Later. */
  limit: z.int().nullable(),
  /** "7/10" */
  counter: text,
  link: text,
  tasks: z.array(widgetTask),
  /** Stands under the tasks: how many more there are, or that there are none. */
  footnote: text.nullable(),
});

const widgetNotice = z.object({ title: text, message: text, link: text });

/**
 * All that a widget draws, with every label and link ready-made. The iOS widgets decode it with
 * the structs in apps/mobile/targets/widgets/Snapshot.swift.
 */
export const widgetSnapshot = z.object({
  savedAt: text,
  /** "Saved 7 Jan 14:30". No label says "today": a widget may stand for days unchanged. */
  savedLabel: text,
  /** "7 Jan 14:30" */
  savedShort: text,
  /** Takes the place of the matrix when signed out, without Pro, or with no open task. */
  notice: widgetNotice.nullable(),
  quadrants: z.array(widgetQuadrant),
  lockScreen: widgetNotice,
  addTask: z.object({ label: text, link: text }),
  nextQuadrantLabel: text,
});

export type WidgetSnapshot = z.output<typeof widgetSnapshot>;
export type WidgetQuadrant = z.output<typeof widgetQuadrant>;
export type WidgetNotice = z.output<typeof widgetNotice>;
