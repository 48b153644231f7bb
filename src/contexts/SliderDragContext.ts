import { createContext } from 'react';

/** Tells a screen with a horizontal gesture of its own that one of its sliders is being dragged. */
export const SliderDragContext = createContext<(isDragging: boolean) => void>(() => {});
