/** The stored part of a kit. Its threshold, scenarios and questions derive from the decision. */
export interface Kit {
  /** Created by the server. */
  id: string;
  decisionId: string;
  purchaseId: string;
  /** When this phone first held both the kit and its figures; null until then. */
  figuresBoundAt: string | null;
  /** Null until the user edits the generated plan. */
  plan: string | null;
  /** The user's notes by evidence question ID. */
  notes: Record<string, string>;
  roomUsed: boolean;
  /** Null until this phone has seen the kit's room open. The hub never lists a closed room. */
  roomId: string | null;
}
