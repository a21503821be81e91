import { screen } from '@testing-library/react-native';
import type { ReactTestRendererJSON, ReactTestRendererNode } from 'react-test-renderer';

const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];

function getLabel({ props }: ReactTestRendererJSON): string | undefined {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function isControl({ type, props }: ReactTestRendererJSON) {
  return type === 'TextInput' || CONTROL_ROLES.includes(props.role ?? props.accessibilityRole);
}

function listProblems(node: ReactTestRendererNode, ancestors: ReactTestRendererJSON[]): string[] {
  if (typeof node === 'string') {
    // A phone throws for this, and a browser shows the text.
    return ancestors.at(-1)?.type === 'Text' ? [] : [`text outside <Text>: ${node}`];
  }
  const problems = (node.children ?? []).flatMap((child) =>
    listProblems(child, [...ancestors, node]),
  );
  if (!isControl(node)) return problems;
  if (!getLabel(node)) problems.push(`${node.type} without a label`);
  // VoiceOver and TalkBack treat an accessible view as one element.
  const group = ancestors.find(({ props }) => props.accessible);
  if (group) problems.push(`${getLabel(node)} is inside the accessible view ${getLabel(group)}`);
  return problems;
}

/** Mistakes in the rendered screen that a browser tolerates and a phone does not. */
export function listNativeTreeProblems() {
  return [screen.toJSON() ?? []].flat().flatMap((node) => listProblems(node, []));
}
