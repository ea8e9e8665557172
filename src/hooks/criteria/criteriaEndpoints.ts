const SET_PATH = '/grades/{gradeId}/courses/{courseId}/criteria';
export const GET_SET = `GET ${SET_PATH}` as const;
export const GET_HISTORY = `GET ${SET_PATH}/versions` as const;
export const PUBLISH_SET = `PUT ${SET_PATH}` as const;
export const SAVE_DRAFT = `PUT ${SET_PATH}/draft` as const;
export const DISCARD_DRAFT = `DELETE ${SET_PATH}/draft` as const;
