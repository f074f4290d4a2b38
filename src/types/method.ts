/** One expandable topic of the Method page. */
export interface MethodTopic {
  title: string;
  caption: string;
  entries: [label: string, text: string][];
  note: string;
}
