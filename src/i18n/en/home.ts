export const home = { tab: 'Home', tabWithTasks: '{{label}}, {{count}} waiting' };
