import type { Quadrant, Task } from '@fourmost/core';
import { createContext } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import type { Point } from './dragEvents';

/** Where a quadrant's card is within the drag area. */
export interface Zone extends LayoutRectangle {
  quadrant: Quadrant;
}

export interface Lift {
  task: Task;
  targets: Zone[];
}

const frameOf = (view: View | null) =>
  new Promise<LayoutRectangle>((resolve) =>
    view?.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );

const holds = ({ x, y, width, height }: Zone, point: Point) =>
  point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;

/** What the matrix's one drag gesture knows of the cards and rows under it. */
export function createDragBoard() {
  const cards = new Map<Quadrant, View | null>();
  let area: View | null = null;
  let pressed: Task | null = null;
  let lifting: Promise<Lift> | null = null;
  let targets: Zone[] = [];

  async function measureFor(task: Task) {
    const others = [...cards].filter(([quadrant]) => quadrant !== task.quadrant);
    targets = await Promise.all(
      others.map(async ([quadrant, card]) => {
        const [origin, frame] = await Promise.all([frameOf(area), frameOf(card)]);
        return { ...frame, quadrant, x: frame.x - origin.x, y: frame.y - origin.y };
      }),
    );
    return { task, targets };
  }

  const quadrantAt = (point: Point) => targets.find((zone) => holds(zone, point))?.quadrant;

  return {
    setArea: (view: View | null) => void (area = view),
    setCard: (quadrant: Quadrant, view: View | null) => void cards.set(quadrant, view),
    /** Notes which row a touch began on. It answers a responder's question: false lets it pass. */
    press(task: Task | null) {
      pressed = task;
      return false;
    },
    lift: () => (lifting = pressed && measureFor(pressed)),
    quadrantAt,
    async drop(point: Point | null) {
      // A quick flick can end before the cards have been measured.
      const lifted = await lifting;
      const to = point && quadrantAt(point);
      return lifted && to ? { task: lifted.task, to } : null;
    },
  };
}

export const DragContext = createContext<ReturnType<typeof createDragBoard> | null>(null);
