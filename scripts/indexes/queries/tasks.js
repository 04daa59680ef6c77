import { doneTasks } from '#repositories/tasks';

export const app = (user) => [doneTasks(user)];
