import type { UseQueryResult } from '@tanstack/react-query';

import type { Content, ContentKind, ContentSummary } from '@/api/content/hooks';
import type { PagedList } from '@/api/paged-list';
import type { ContentFields } from '@/core/manage/content-form';

import { useStaffList, useStaffRecord, useStaffWrite } from './staff-data';

export function useStaffContentList(filter: {
  kind: ContentKind | undefined;
  search: string;
}): PagedList<ContentSummary> {
  return useStaffList(['content', filter], (client, cursor) =>
    client.GET('/staff/content', { params: { query: { ...filter, cursor } } }),
  );
}

export function useStaffContent(id: string): UseQueryResult<Content> {
  return useStaffRecord(['content', id], (client) =>
    client.GET('/content/{content_id}', { params: { path: { content_id: id } } }),
  );
}

type ContentActions = {
  createContent(id: string, fields: ContentFields): Promise<unknown>;
  updateContent(id: string, fields: ContentFields): Promise<unknown>;
  deleteContent(id: string): Promise<unknown>;
};

export function useContentActions(): ContentActions {
  const write = useStaffWrite();

  function updateContent(id: string, body: ContentFields): Promise<unknown> {
    return write((client) =>
      client.PUT('/staff/content/{content_id}', { params: { path: { content_id: id } }, body }),
    );
  }

  return {
    async createContent(id, fields) {
      await write((client) => client.POST('/staff/content', { body: { id, ...fields } }));
      // A retry after a lost response stores nothing, and the form may have been edited since.
      await updateContent(id, fields);
    },
    updateContent,
    deleteContent: (id) =>
      write((client) =>
        client.DELETE('/staff/content/{content_id}', { params: { path: { content_id: id } } }),
      ),
  };
}
