// Lets an open form and the job beneath it agree on what happens when a colleague deletes that job.
import { createStore } from "zustand/vanilla";

export const openForms = createStore(() => ({ withTyping: 0, jobDeleted: false }));
