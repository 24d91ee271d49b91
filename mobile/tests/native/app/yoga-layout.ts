import { StyleSheet } from 'react-native';
import { loadYoga } from 'yoga-layout/load';

const WINDOW_STYLE = { width: 360, height: 740 };
const CHARACTER_WIDTH_EM = 0.55;
const TOLERANCE_PX = 1;

/** The styles that native components have, and their Jest mocks omit. */
const HOST_STYLES = {
  RCTScrollView: { flexGrow: 1, flexShrink: 1, overflow: 'scroll' },
  KeyboardProvider: { flex: 1 },
  Modal: { position: 'absolute', ...WINDOW_STYLE },
};

/** The setter and the constant prefix of each style property that takes a keyword. */
const KEYWORD_PROPERTIES = {
  alignItems: ['setAlignItems', 'ALIGN'],
  alignSelf: ['setAlignSelf', 'ALIGN'],
  display: ['setDisplay', 'DISPLAY'],
  flexDirection: ['setFlexDirection', 'FLEX_DIRECTION'],
  flexWrap: ['setFlexWrap', 'WRAP'],
  justifyContent: ['setJustifyContent', 'JUSTIFY'],
  overflow: ['setOverflow', 'OVERFLOW'],
  position: ['setPositionType', 'POSITION_TYPE'],
};
const SIZE_PATTERN = /^(flex(Grow|Shrink|Basis)?|(min|max)?(width|height)|aspectRatio)$/i;

const yogaPromise = loadYoga();

function applyStyle(yoga, node, style) {
  const getConstant = (prefix, name) => yoga[`${prefix}_${name.toUpperCase().replace('-', '_')}`];
  for (const [property, value] of Object.entries(style)) {
    const suffix = property[0].toUpperCase() + property.slice(1);
    const [, box, edge] = /^(Margin|Padding)(.*)/.exec(suffix) ?? [];
    const [setter, prefix] = KEYWORD_PROPERTIES[property] ?? [];
    if (value === undefined) continue;
    if (setter) node[setter](getConstant(prefix, value));
    else if (box) node[`set${box}`](getConstant('EDGE', edge || 'all'), value);
    else if (SIZE_PATTERN.test(property)) node[`set${suffix}`](value);
    else if (property === 'inset') node.setPosition(yoga.EDGE_ALL, value);
    else if (/^(top|right|bottom|left)$/.test(property))
      node.setPosition(getConstant('EDGE', property), value);
    else if (property.endsWith('Gap'))
      node.setGap(getConstant('GUTTER', property.slice(0, -3)), value);
  }
}

function getText(element) {
  return typeof element === 'string' ? element : (element.children ?? []).map(getText).join('');
}

function measureText(text, { fontSize = 14, lineHeight = fontSize }, availableWidth) {
  const width = Math.ceil(Math.max(1, text.length) * fontSize * CHARACTER_WIDTH_EM);
  const lineCount = availableWidth > 0 ? Math.ceil(width / availableWidth) : 1;
  return { width: lineCount > 1 ? availableWidth : width, height: lineCount * lineHeight };
}

/** Whether a view's width comes from its content, and not from its style or its parent. */
function hasContentWidth(style, parent) {
  if (style.width !== undefined) return false;
  if (style.position === 'absolute')
    return !('inset' in style || ('left' in style && 'right' in style));
  if (parent.hasContentWidth) return true;
  if (parent.flexDirection === 'row') return !('flexBasis' in style || 'flex' in style);
  return (style.alignSelf ?? parent.alignItems ?? 'stretch') !== 'stretch';
}

/** Lays out a tree of host elements by a phone's or a browser's rules, and returns their sizes. */
function computeSizes(yoga, root, isBrowser) {
  const config = yoga.Config.create();
  config.setErrata(isBrowser ? yoga.ERRATA_CLASSIC : yoga.ERRATA_ALL);
  const nodes = new Map();

  function createNode(element, containerStyle, parent) {
    const { type, props, children } = element;
    const style = StyleSheet.flatten([HOST_STYLES[type], containerStyle, props.style]);
    if (isBrowser && parent.hasContentWidth && parent.flexDirection === 'row')
      delete style.flexBasis;
    const node = yoga.Node.create(config);
    nodes.set(element, node);
    applyStyle(yoga, node, style);
    if (type === 'Text' || type === 'TextInput') {
      node.setMeasureFunc((width) => measureText(getText(element), style, width));
      return node;
    }
    const box = { ...style, hasContentWidth: hasContentWidth(style, parent) };
    children?.forEach((child, index) =>
      node.insertChild(createNode(child, props.contentContainerStyle, box), index),
    );
    return node;
  }

  const rootNode = createNode(root, WINDOW_STYLE, {});
  rootNode.calculateLayout();
  const sizes = new Map([...nodes].map(([element, node]) => [element, node.getComputedLayout()]));
  rootNode.freeRecursive();
  config.free();
  return sizes;
}

/**
 * Describes the innermost views whose size on a phone differs from that in a browser. In a
 * content-sized box, React Native's Yoga gives a growing child either all the space around the box
 * (the StretchFlexBasis erratum) or only its `flexBasis`; CSS gives it the width of its content.
 */
export async function findLayoutDifferences(tree) {
  const yoga = await yogaPromise;
  const root = { props: {}, children: [tree].flat() };
  const phoneSizes = computeSizes(yoga, root, false);
  const browserSizes = computeSizes(yoga, root, true);

  function describeDifferences(element) {
    if (!phoneSizes.has(element)) return [];
    const [actual, expected] = [phoneSizes.get(element), browserSizes.get(element)];
    const axis = ['width', 'height'].find(
      (name) => Math.abs(actual[name] - expected[name]) > TOLERANCE_PX,
    );
    const descendants = (element.children ?? []).flatMap(describeDifferences);
    if (descendants.length > 0 || !axis) return descendants;
    return [
      `"${getText(element).slice(0, 60)}" has ${axis} ${actual[axis]}, not ${expected[axis]}`,
    ];
  }
  return describeDifferences(root);
}
