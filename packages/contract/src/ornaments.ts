/** One filled SVG path of an ornament. */
interface OrnamentLayer {
  path: string;
  color: 'ornamentPrimary' | 'ornamentAccent';
  opacity: number;
}

/** A symmetric drawing. `layers` is its right half; draw it again with `scale(-1 1)`. */
export interface Ornament {
  viewBox: string;
  aspectRatio: number;
  layers: OrnamentLayer[];
}

interface Point {
  x: number;
  y: number;
}

/** A leaf node on a stem. Angles are in degrees, clockwise from the x axis. */
interface StemNode extends Point {
  angle: number;
  leafLength: number;
}

const LEAF_ANGLE = 34;
const STEM_WIDTH = 1;

function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: x + distance * Math.cos(radians), y: y + distance * Math.sin(radians) };
}

function formatPoint({ x, y }: Point): string {
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
}

function createLeafPath(node: StemNode, angleOffset: number): string {
  const angle = node.angle + angleOffset;
  const base = formatPoint(node);
  const tip = formatPoint(movePoint(node, angle, node.leafLength));
  const firstControl = formatPoint(movePoint(node, angle - 42, node.leafLength * 0.6));
  const secondControl = formatPoint(movePoint(node, angle + 42, node.leafLength * 0.6));
  return `M${base}Q${firstControl} ${tip}Q${secondControl} ${base}`;
}

function createStemPath(nodes: StemNode[]): string {
  const outerEdge = nodes.map((node) => movePoint(node, node.angle + 90, STEM_WIDTH / 2));
  const innerEdge = nodes.map((node) => movePoint(node, node.angle - 90, STEM_WIDTH / 2));
  return `M${[...outerEdge, ...innerEdge.reverse()].map(formatPoint).join(' ')}Z`;
}

/** The first node is the bare end of the stem, the last has one leaf, and the others have two. */
function createBranchLayers(nodes: StemNode[], accentPath: string): OrnamentLayer[] {
  const pairNodes = nodes.slice(1, -1);
  const tipLeaves = nodes.slice(-1).map((node) => createLeafPath(node, 0));
  const outerLeaves = pairNodes.map((node) => createLeafPath(node, LEAF_ANGLE));
  const innerLeaves = pairNodes.map((node) => createLeafPath(node, -LEAF_ANGLE));
  return [
    { path: innerLeaves.join(''), color: 'ornamentPrimary', opacity: 0.5 },
    { path: [...outerLeaves, ...tipLeaves].join(''), color: 'ornamentPrimary', opacity: 0.9 },
    { path: createStemPath(nodes), color: 'ornamentPrimary', opacity: 1 },
    { path: accentPath, color: 'ornamentAccent', opacity: 1 },
  ];
}

function createWreath(): Ornament {
  const center = { x: 0, y: 0 };
  const nodes = Array.from({ length: 15 }, (_, index): StemNode => {
    const polarAngle = index === 0 ? 85 : 92.5 - index * 11;
    const leafLength = 23 - index * 0.5;
    return { ...movePoint(center, polarAngle, 82), angle: polarAngle - 96, leafLength };
  });
  const berryPaths = [69, 35, 1, -33].map(
    (polarAngle) =>
      `M${formatPoint(movePoint(center, polarAngle, 98))}m-2.3 0a2.3 2.3 0 1 0 4.6 0a2.3 2.3 0 1 0-4.6 0`,
  );
  return {
    viewBox: '-104 -96 208 200',
    aspectRatio: 208 / 200,
    layers: createBranchLayers(nodes, berryPaths.join('')),
  };
}

function createSprig(): Ornament {
  const nodes = [7, 12, 21, 30, 39, 48, 57].map((x, index): StemNode => ({
    x,
    y: 1.5 - (x - 22) ** 2 / 330,
    angle: 5 - index * 3,
    leafLength: 14 - index * 0.4,
  }));
  return {
    viewBox: '-72 -12 144 24',
    aspectRatio: 144 / 24,
    layers: createBranchLayers(nodes, 'M-.2-4L3.4 0-.2 4Z'),
  };
}

export const WREATH: Ornament = createWreath();
export const SPRIG: Ornament = createSprig();
