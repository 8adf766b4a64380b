import { useEffect, useState } from 'react';

import type { Tool } from '../tools';

const HINT_DURATION_MS = 3000;

const TOOL_HINTS: Record<Tool, string> = {
  add: 'Tap beside an atom to add next to it',
  delete: 'Tap an atom to delete it',
  move: 'Drag an atom to move it',
  push: 'Drag from an atom to give it speed',
  rotate: 'Drag to rotate. Tap 2 to 4 atoms to measure',
};

/** Returns the explanation of `tool` for a moment after it has changed, and otherwise null. */
export function useToolHint(tool: Tool, { isShownOnMount = false } = {}): string | null {
  const [explainedTool, setExplainedTool] = useState(isShownOnMount ? null : tool);
  const isVisible = tool !== explainedTool;

  useEffect(() => {
    if (isVisible) {
      const timer = setTimeout(() => setExplainedTool(tool), HINT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [tool, isVisible]);

  return isVisible ? TOOL_HINTS[tool] : null;
}
