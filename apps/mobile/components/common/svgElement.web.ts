export const svgElement = (tag: string) => tag;
