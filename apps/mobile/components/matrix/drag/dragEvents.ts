import type { Task } from '@fourmost/core';
import type { ReactNode } from 'react';

/** A finger lifts a task by holding it, so that it can still scroll. */
export const HOLD_MS = 280;

export interface Point {
  x: number;
  y: number;
}

export interface DragEvents {
  onLift(): void;
  onMove(point: Point): void;
  /** With null if the system took the touch away. */
  onRelease(point: Point | null): void;
}

export interface DragSurfaceProps {
  events: DragEvents;
  /** Drawn at the pointer. */
  lifted: Task | undefined;
  children: ReactNode;
}
