// Who may do what, written out in full so that it depends on none of the code that it checks.
//
// Columns: owner, copilot (who made the item), assigned helper, shared-with helper, other helper,
// removed member, outsider. 404 means that the item is hidden from them. In SQL, anything but 200
// means no row.

export const ON_ITEMS = {
  /** Reading, "Got it" and muting. */
  see: {
    household: [200, 200, 200, 200, 200, 403, 403],
    assignees: [200, 200, 200, 200, 404, 403, 403],
    managers: [200, 200, 404, 404, 404, 403, 403],
    private: [404, 200, 404, 404, 404, 403, 403],
  },
  /** Completing, ticking, notes and reactions. */
  work: {
    household: [200, 200, 200, 403, 403, 403, 403],
    assignees: [200, 200, 200, 403, 404, 403, 403],
    managers: [200, 200, 404, 404, 404, 403, 403],
    private: [404, 200, 404, 404, 404, 403, 403],
  },
  /** Editing, deleting, and reading earlier versions. */
  manage: {
    household: [200, 200, 403, 403, 403, 403, 403],
    assignees: [200, 200, 403, 403, 404, 403, 403],
    managers: [200, 200, 404, 404, 404, 403, 403],
    private: [404, 200, 404, 404, 404, 403, 403],
  },
  /** What is the copilot's alone: their note's words, their reminders, making their item private. */
  own: {
    household: [403, 200, 403, 403, 403, 403, 403],
    assignees: [403, 200, 403, 403, 404, 403, 403],
    managers: [403, 200, 404, 404, 404, 403, 403],
    private: [404, 200, 404, 404, 404, 403, 403],
  },
};

export const IN_HOUSEHOLD = {
  members: [200, 200, 200, 200, 200, 403, 403],
  managers: [200, 200, 403, 403, 403, 403, 403],
  owner: [200, 403, 403, 403, 403, 403, 403],
  nobody: [403, 403, 403, 403, 403, 403, 403],
};

export const VISIBILITIES = ['household', 'assignees', 'managers', 'private'] as const;
