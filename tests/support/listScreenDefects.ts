import { screen } from '@testing-library/react-native';

interface HostElement {
  type: string;
  props: Record<string, unknown>;
  children: HostNode[] | null;
}
type HostNode = HostElement | string;

/** What i18n-js prints for a missing key, and what `getText` prints for a missing value. */
const BROKEN_TEXT_PATTERN = /\[missing |%\{\w+\}|\bundefined\b|\bNaN\b|\[object /;
const TEXT_PROP_NAMES = ['aria-label', 'accessibilityLabel', 'accessibilityHint', 'placeholder'];
/** These have a role of their own. */
const NATIVE_CONTROL_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch', 'RNCSlider'];

function isHidden({ props }: HostElement) {
  return props['aria-hidden'] === true || props.importantForAccessibility === 'no-hide-descendants';
}

/** `Pressable` gives its view an `onClick`. A pressable `Text` keeps its `onPress`. */
function isControl({ type, props }: HostElement) {
  return NATIVE_CONTROL_TYPES.includes(type) || Boolean(props.onClick ?? props.onPress);
}

function getAccessibleName(node: HostNode): string {
  if (typeof node === 'string') return node;
  if (isHidden(node)) return '';
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return String(label ?? (node.children ?? []).map(getAccessibleName).join(' ')).trim();
}

function listTranslationDefects(text: unknown) {
  return typeof text === 'string' && BROKEN_TEXT_PATTERN.test(text)
    ? [`Missing translation or value in "${text}"`]
    : [];
}

function listControlDefects(control: HostElement, ancestors: HostElement[]) {
  const { type, props } = control;
  const name = getAccessibleName(control);
  const defects = [];
  if (name === '') defects.push(`${type} control has no label`);
  if (!NATIVE_CONTROL_TYPES.includes(type) && !(props.role ?? props.accessibilityRole)) {
    defects.push(`Control "${name}" has no role`);
  }

  // VoiceOver reads an accessible view as one element. A Modal is outside its ancestors' views.
  const modalIndex = ancestors.findLastIndex((ancestor) => ancestor.type === 'Modal');
  if (ancestors.slice(modalIndex + 1).some((ancestor) => ancestor.props.accessible === true)) {
    defects.push(`Control "${name}" is inside another accessible view`);
  }
  return defects;
}

function listNodeDefects(node: HostNode, ancestors: HostElement[]): string[] {
  if (typeof node === 'string') {
    return ancestors.at(-1)?.type === 'Text'
      ? listTranslationDefects(node)
      : [`Text "${node}" is outside a Text component`];
  }
  const isExposedControl = isControl(node) && ![...ancestors, node].some(isHidden);
  return [
    ...(isExposedControl ? listControlDefects(node, ancestors) : []),
    ...TEXT_PROP_NAMES.flatMap((propName) => listTranslationDefects(node.props[propName])),
    ...(node.children ?? []).flatMap((child) => listNodeDefects(child, [...ancestors, node])),
  ];
}

/** Checks the controls and the text of everything that is rendered. */
export function listScreenDefects() {
  const rootNodes: HostNode[] = [screen.toJSON() ?? []].flat();
  return rootNodes.flatMap((node) => listNodeDefects(node, []));
}
