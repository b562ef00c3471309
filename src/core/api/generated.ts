import {baseApi as api} from './baseApi';
export const addTagTypes = [
  'profile',
  'devices',
  'activity',
  'agentConversations',
  'agentRuns',
  'applicationLists',
  'applicationDetails',
  'boardSummary',
  'meetings',
  'calendarFeed',
  'chats',
  'privateDeals',
  'documentRequests',
  'founderApplications',
  'feed',
  'founderStartups',
  'fund',
  'imports',
  'notifications',
  'pitchOptions',
  'pitches',
  'apiKeys',
  'recordings',
  'workingHours',
  'founderSchedule',
  'aiSummaries',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      updatePhoto: build.mutation<UpdatePhotoApiResponse, UpdatePhotoApiArg>({
        query: queryArg => ({url: `/me/photo`, method: 'PUT', body: queryArg.photoUpdate}),
        invalidatesTags: ['profile'],
      }),
      sendPasswordCode: build.mutation<SendPasswordCodeApiResponse, SendPasswordCodeApiArg>({
        query: () => ({url: `/me/password/code`, method: 'POST'}),
        invalidatesTags: [],
      }),
      updatePassword: build.mutation<UpdatePasswordApiResponse, UpdatePasswordApiArg>({
        query: queryArg => ({url: `/me/password`, method: 'PUT', body: queryArg.passwordUpdate}),
        invalidatesTags: ['profile', 'devices'],
      }),
      listDevices: build.query<ListDevicesApiResponse, ListDevicesApiArg>({
        query: queryArg => ({
          url: `/me/devices`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['devices'],
      }),
      revokeDevice: build.mutation<RevokeDeviceApiResponse, RevokeDeviceApiArg>({
        query: queryArg => ({
          url: `/me/devices/${encodeURIComponent(String(queryArg.deviceId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['devices'],
      }),
      deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
        query: queryArg => ({
          url: `/me`,
          method: 'DELETE',
          params: {
            successorId: queryArg.successorId,
          },
        }),
        invalidatesTags: [],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({url: `/me`}),
        providesTags: ['profile'],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: queryArg => ({url: `/me`, method: 'PATCH', body: queryArg.profileUpdate}),
        invalidatesTags: [],
      }),
      listActivity: build.query<ListActivityApiResponse, ListActivityApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/activity`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['activity'],
      }),
      createAgentRun: build.mutation<CreateAgentRunApiResponse, CreateAgentRunApiArg>({
        query: queryArg => ({url: `/agent/runs`, method: 'POST', body: queryArg.agentRunCreate}),
        invalidatesTags: ['agentConversations'],
      }),
      listAgentRuns: build.query<ListAgentRunsApiResponse, ListAgentRunsApiArg>({
        query: queryArg => ({
          url: `/agent/runs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            conversationId: queryArg.conversationId,
          },
        }),
        providesTags: ['agentRuns'],
      }),
      cancelActiveAgentRuns: build.mutation<
        CancelActiveAgentRunsApiResponse,
        CancelActiveAgentRunsApiArg
      >({
        query: () => ({url: `/agent/runs/active`, method: 'DELETE'}),
        invalidatesTags: ['agentRuns'],
      }),
      getAgentRun: build.query<GetAgentRunApiResponse, GetAgentRunApiArg>({
        query: queryArg => ({url: `/agent/runs/${encodeURIComponent(String(queryArg.runId))}`}),
        providesTags: ['agentRuns'],
      }),
      cancelAgentRun: build.mutation<CancelAgentRunApiResponse, CancelAgentRunApiArg>({
        query: queryArg => ({
          url: `/agent/runs/${encodeURIComponent(String(queryArg.runId))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      confirmAgentAction: build.mutation<ConfirmAgentActionApiResponse, ConfirmAgentActionApiArg>({
        query: queryArg => ({
          url: `/agent/actions/${encodeURIComponent(String(queryArg.actionId))}/confirm`,
          method: 'POST',
        }),
        invalidatesTags: ['agentRuns'],
      }),
      rejectAgentAction: build.mutation<RejectAgentActionApiResponse, RejectAgentActionApiArg>({
        query: queryArg => ({
          url: `/agent/actions/${encodeURIComponent(String(queryArg.actionId))}/reject`,
          method: 'POST',
        }),
        invalidatesTags: ['agentRuns'],
      }),
      listAgentConversations: build.query<
        ListAgentConversationsApiResponse,
        ListAgentConversationsApiArg
      >({
        query: queryArg => ({
          url: `/agent/conversations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['agentConversations'],
      }),
      deleteAgentConversation: build.mutation<
        DeleteAgentConversationApiResponse,
        DeleteAgentConversationApiArg
      >({
        query: queryArg => ({
          url: `/agent/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['agentConversations', 'agentRuns'],
      }),
      getAnalytics: build.query<GetAnalyticsApiResponse, GetAnalyticsApiArg>({
        query: queryArg => ({
          url: `/analytics`,
          params: {
            days: queryArg.days,
          },
        }),
        providesTags: [],
      }),
      listApplications: build.query<ListApplicationsApiResponse, ListApplicationsApiArg>({
        query: queryArg => ({
          url: `/applications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            stage: queryArg.stage,
            minScore: queryArg.minScore,
            sectors: queryArg.sectors,
            rounds: queryArg.rounds,
            countries: queryArg.countries,
            fitsThesis: queryArg.fitsThesis,
            leadManagerId: queryArg.leadManagerId,
            sort: queryArg.sort,
          },
        }),
        providesTags: ['applicationLists'],
      }),
      getApplication: build.query<GetApplicationApiResponse, GetApplicationApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}`,
        }),
        providesTags: ['applicationDetails'],
      }),
      updateStage: build.mutation<UpdateStageApiResponse, UpdateStageApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}`,
          method: 'PATCH',
          body: queryArg.stageUpdate,
        }),
        invalidatesTags: [],
      }),
      deleteApplication: build.mutation<DeleteApplicationApiResponse, DeleteApplicationApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['applicationLists'],
      }),
      undoStageChange: build.mutation<UndoStageChangeApiResponse, UndoStageChangeApiArg>({
        query: queryArg => ({
          url: `/stage-changes/${encodeURIComponent(String(queryArg.changeId))}/undo`,
          method: 'POST',
        }),
        invalidatesTags: [],
      }),
      setPassReason: build.mutation<SetPassReasonApiResponse, SetPassReasonApiArg>({
        query: queryArg => ({
          url: `/stage-changes/${encodeURIComponent(String(queryArg.changeId))}/pass-reason`,
          method: 'PUT',
          body: queryArg.passReasonUpdate,
        }),
        invalidatesTags: [],
      }),
      getFactOptions: build.query<GetFactOptionsApiResponse, GetFactOptionsApiArg>({
        query: () => ({url: `/fact-options`}),
        providesTags: [],
      }),
      sendSignInCode: build.mutation<SendSignInCodeApiResponse, SendSignInCodeApiArg>({
        query: queryArg => ({url: `/auth/code`, method: 'POST', body: queryArg.codeRequest}),
        invalidatesTags: [],
      }),
      signInWithCode: build.mutation<SignInWithCodeApiResponse, SignInWithCodeApiArg>({
        query: queryArg => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.codeSignInRequest,
        }),
        invalidatesTags: [],
      }),
      signInWithPassword: build.mutation<SignInWithPasswordApiResponse, SignInWithPasswordApiArg>({
        query: queryArg => ({
          url: `/auth/login`,
          method: 'POST',
          body: queryArg.passwordSignInRequest,
        }),
        invalidatesTags: [],
      }),
      refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
        query: queryArg => ({url: `/auth/refresh`, method: 'POST', body: queryArg.refreshRequest}),
        invalidatesTags: [],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({url: `/auth/logout`, method: 'POST'}),
        invalidatesTags: [],
      }),
      getBoardSummary: build.query<GetBoardSummaryApiResponse, GetBoardSummaryApiArg>({
        query: queryArg => ({
          url: `/board/summary`,
          params: {
            stage: queryArg.stage,
            minScore: queryArg.minScore,
            sectors: queryArg.sectors,
            rounds: queryArg.rounds,
            countries: queryArg.countries,
            fitsThesis: queryArg.fitsThesis,
            leadManagerId: queryArg.leadManagerId,
          },
        }),
        providesTags: ['applicationLists', 'boardSummary'],
      }),
      getFilterOptions: build.query<GetFilterOptionsApiResponse, GetFilterOptionsApiArg>({
        query: () => ({url: `/board/filter-options`}),
        providesTags: ['applicationLists'],
      }),
      getMeetingBrief: build.query<GetMeetingBriefApiResponse, GetMeetingBriefApiArg>({
        query: queryArg => ({
          url: `/meetings/${encodeURIComponent(String(queryArg.meetingId))}/brief`,
        }),
        providesTags: ['meetings', 'activity'],
      }),
      getCalendarFeedLink: build.query<GetCalendarFeedLinkApiResponse, GetCalendarFeedLinkApiArg>({
        query: () => ({url: `/me/calendar-feed`}),
        providesTags: ['calendarFeed'],
      }),
      createCalendarFeedLink: build.mutation<
        CreateCalendarFeedLinkApiResponse,
        CreateCalendarFeedLinkApiArg
      >({
        query: () => ({url: `/me/calendar-feed`, method: 'POST'}),
        invalidatesTags: ['calendarFeed'],
      }),
      revokeCalendarFeedLink: build.mutation<
        RevokeCalendarFeedLinkApiResponse,
        RevokeCalendarFeedLinkApiArg
      >({
        query: () => ({url: `/me/calendar-feed`, method: 'DELETE'}),
        invalidatesTags: ['calendarFeed'],
      }),
      listChatThreads: build.query<ListChatThreadsApiResponse, ListChatThreadsApiArg>({
        query: queryArg => ({
          url: `/chats`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['chats'],
      }),
      searchChats: build.query<SearchChatsApiResponse, SearchChatsApiArg>({
        query: queryArg => ({
          url: `/chats/search`,
          params: {
            text: queryArg.text,
          },
        }),
        providesTags: ['chats'],
      }),
      countUnreadMessages: build.query<CountUnreadMessagesApiResponse, CountUnreadMessagesApiArg>({
        query: () => ({url: `/chats/unread-count`}),
        providesTags: ['chats'],
      }),
      getChatThread: build.query<GetChatThreadApiResponse, GetChatThreadApiArg>({
        query: queryArg => ({url: `/chats/${encodeURIComponent(String(queryArg.applicationId))}`}),
        providesTags: ['chats'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: queryArg => ({
          url: `/chats/${encodeURIComponent(String(queryArg.applicationId))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: [],
      }),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: queryArg => ({
          url: `/chats/${encodeURIComponent(String(queryArg.applicationId))}/messages`,
          method: 'POST',
          body: queryArg.messageCreate,
        }),
        invalidatesTags: [],
      }),
      markMessagesRead: build.mutation<MarkMessagesReadApiResponse, MarkMessagesReadApiArg>({
        query: queryArg => ({
          url: `/chats/${encodeURIComponent(String(queryArg.applicationId))}/read`,
          method: 'POST',
          body: queryArg.messageReadMarks,
        }),
        invalidatesTags: [],
      }),
      listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
        query: queryArg => ({
          url: `/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            applicationId: queryArg.applicationId,
          },
        }),
        providesTags: ['activity'],
      }),
      createComment: build.mutation<CreateCommentApiResponse, CreateCommentApiArg>({
        query: queryArg => ({url: `/comments`, method: 'POST', body: queryArg.commentCreate}),
        invalidatesTags: [],
      }),
      updateComment: build.mutation<UpdateCommentApiResponse, UpdateCommentApiArg>({
        query: queryArg => ({
          url: `/comments/${encodeURIComponent(String(queryArg.commentId))}`,
          method: 'PATCH',
          body: queryArg.commentUpdate,
        }),
        invalidatesTags: [],
      }),
      deleteComment: build.mutation<DeleteCommentApiResponse, DeleteCommentApiArg>({
        query: queryArg => ({
          url: `/comments/${encodeURIComponent(String(queryArg.commentId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      listLikes: build.query<ListLikesApiResponse, ListLikesApiArg>({
        query: queryArg => ({
          url: `/likes`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            applicationId: queryArg.applicationId,
          },
        }),
        providesTags: [],
      }),
      addLike: build.mutation<AddLikeApiResponse, AddLikeApiArg>({
        query: queryArg => ({url: `/likes`, method: 'POST', body: queryArg.likeCreate}),
        invalidatesTags: [],
      }),
      removeLike: build.mutation<RemoveLikeApiResponse, RemoveLikeApiArg>({
        query: queryArg => ({
          url: `/likes/${encodeURIComponent(String(queryArg.applicationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      getExchangeRates: build.query<GetExchangeRatesApiResponse, GetExchangeRatesApiArg>({
        query: () => ({url: `/exchange-rates`}),
        providesTags: [],
      }),
      setLead: build.mutation<SetLeadApiResponse, SetLeadApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/lead`,
          method: 'PUT',
          body: queryArg.leadUpdate,
        }),
        invalidatesTags: [],
      }),
      createDeal: build.mutation<CreateDealApiResponse, CreateDealApiArg>({
        query: queryArg => ({url: `/deals`, method: 'POST', body: queryArg.dealCreate}),
        invalidatesTags: ['applicationLists'],
      }),
      searchDuplicateDeals: build.query<
        SearchDuplicateDealsApiResponse,
        SearchDuplicateDealsApiArg
      >({
        query: queryArg => ({
          url: `/deals/duplicates`,
          params: {
            name: queryArg.name,
            website: queryArg.website,
            excludedId: queryArg.excludedId,
          },
        }),
        providesTags: [],
      }),
      getPrivateDeal: build.query<GetPrivateDealApiResponse, GetPrivateDealApiArg>({
        query: queryArg => ({url: `/deals/${encodeURIComponent(String(queryArg.applicationId))}`}),
        providesTags: ['privateDeals'],
      }),
      updateDeal: build.mutation<UpdateDealApiResponse, UpdateDealApiArg>({
        query: queryArg => ({
          url: `/deals/${encodeURIComponent(String(queryArg.applicationId))}`,
          method: 'PATCH',
          body: queryArg.dealUpdate,
        }),
        invalidatesTags: ['applicationLists', 'applicationDetails', 'privateDeals'],
      }),
      inviteFounder: build.mutation<InviteFounderApiResponse, InviteFounderApiArg>({
        query: queryArg => ({
          url: `/deals/${encodeURIComponent(String(queryArg.applicationId))}/invitation`,
          method: 'POST',
          body: queryArg.dealInvitation,
        }),
        invalidatesTags: ['applicationLists', 'applicationDetails'],
      }),
      attachFundDocument: build.mutation<AttachFundDocumentApiResponse, AttachFundDocumentApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/documents`,
          method: 'POST',
          body: queryArg.fundDocumentCreate,
        }),
        invalidatesTags: ['applicationDetails'],
      }),
      deleteFundDocument: build.mutation<DeleteFundDocumentApiResponse, DeleteFundDocumentApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/documents/${encodeURIComponent(String(queryArg.documentId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['applicationDetails'],
      }),
      listDocumentRequests: build.query<
        ListDocumentRequestsApiResponse,
        ListDocumentRequestsApiArg
      >({
        query: queryArg => ({
          url: `/document-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            applicationId: queryArg.applicationId,
          },
        }),
        providesTags: ['documentRequests'],
      }),
      createDocumentRequest: build.mutation<
        CreateDocumentRequestApiResponse,
        CreateDocumentRequestApiArg
      >({
        query: queryArg => ({
          url: `/document-requests`,
          method: 'POST',
          body: queryArg.documentRequestCreate,
        }),
        invalidatesTags: ['documentRequests'],
      }),
      acceptDocumentRequest: build.mutation<
        AcceptDocumentRequestApiResponse,
        AcceptDocumentRequestApiArg
      >({
        query: queryArg => ({
          url: `/document-requests/${encodeURIComponent(String(queryArg.requestId))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['documentRequests'],
      }),
      reopenDocumentRequest: build.mutation<
        ReopenDocumentRequestApiResponse,
        ReopenDocumentRequestApiArg
      >({
        query: queryArg => ({
          url: `/document-requests/${encodeURIComponent(String(queryArg.requestId))}/reopen`,
          method: 'POST',
          body: queryArg.documentReview,
        }),
        invalidatesTags: ['documentRequests'],
      }),
      withdrawDocumentRequest: build.mutation<
        WithdrawDocumentRequestApiResponse,
        WithdrawDocumentRequestApiArg
      >({
        query: queryArg => ({
          url: `/document-requests/${encodeURIComponent(String(queryArg.requestId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['documentRequests'],
      }),
      listFounderDocumentRequests: build.query<
        ListFounderDocumentRequestsApiResponse,
        ListFounderDocumentRequestsApiArg
      >({
        query: queryArg => ({
          url: `/founder/document-requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            applicationId: queryArg.applicationId,
          },
        }),
        providesTags: ['founderApplications'],
      }),
      uploadRequestedDocument: build.mutation<
        UploadRequestedDocumentApiResponse,
        UploadRequestedDocumentApiArg
      >({
        query: queryArg => ({
          url: `/founder/document-requests/${encodeURIComponent(String(queryArg.requestId))}/file`,
          method: 'PUT',
          body: queryArg.requestedFileUpload,
        }),
        invalidatesTags: ['founderApplications'],
      }),
      createExport: build.mutation<CreateExportApiResponse, CreateExportApiArg>({
        query: queryArg => ({url: `/exports`, method: 'POST', body: queryArg.exportCreate}),
        invalidatesTags: [],
      }),
      getExport: build.query<GetExportApiResponse, GetExportApiArg>({
        query: queryArg => ({url: `/exports/${encodeURIComponent(String(queryArg.exportId))}`}),
        providesTags: [],
      }),
      listFeed: build.query<ListFeedApiResponse, ListFeedApiArg>({
        query: queryArg => ({
          url: `/feed`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['feed'],
      }),
      createNewsPost: build.mutation<CreateNewsPostApiResponse, CreateNewsPostApiArg>({
        query: queryArg => ({url: `/news-posts`, method: 'POST', body: queryArg.newsPostCreate}),
        invalidatesTags: ['feed'],
      }),
      deleteNewsPost: build.mutation<DeleteNewsPostApiResponse, DeleteNewsPostApiArg>({
        query: queryArg => ({
          url: `/news-posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['feed'],
      }),
      searchFundByLink: build.query<SearchFundByLinkApiResponse, SearchFundByLinkApiArg>({
        query: queryArg => ({
          url: `/founder/fund-by-link`,
          params: {
            fundLink: queryArg.fundLink,
            sourceApplicationId: queryArg.sourceApplicationId,
          },
        }),
        providesTags: [],
      }),
      listFounderApplications: build.query<
        ListFounderApplicationsApiResponse,
        ListFounderApplicationsApiArg
      >({
        query: queryArg => ({
          url: `/founder/applications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['founderApplications'],
      }),
      applyToFund: build.mutation<ApplyToFundApiResponse, ApplyToFundApiArg>({
        query: queryArg => ({
          url: `/founder/applications`,
          method: 'POST',
          body: queryArg.founderApplicationCreate,
        }),
        invalidatesTags: ['founderApplications'],
      }),
      getFounderApplication: build.query<
        GetFounderApplicationApiResponse,
        GetFounderApplicationApiArg
      >({
        query: queryArg => ({
          url: `/founder/applications/${encodeURIComponent(String(queryArg.applicationId))}`,
        }),
        providesTags: ['founderApplications'],
      }),
      updateFounderApplication: build.mutation<
        UpdateFounderApplicationApiResponse,
        UpdateFounderApplicationApiArg
      >({
        query: queryArg => ({
          url: `/founder/applications/${encodeURIComponent(String(queryArg.applicationId))}`,
          method: 'PATCH',
          body: queryArg.factsEdit,
        }),
        invalidatesTags: ['founderApplications'],
      }),
      updatePlanStep: build.mutation<UpdatePlanStepApiResponse, UpdatePlanStepApiArg>({
        query: queryArg => ({
          url: `/founder/applications/${encodeURIComponent(String(queryArg.applicationId))}/steps/${encodeURIComponent(String(queryArg.stepId))}`,
          method: 'PUT',
          body: queryArg.stepUpdate,
        }),
        invalidatesTags: ['founderApplications'],
      }),
      addFounderDocument: build.mutation<AddFounderDocumentApiResponse, AddFounderDocumentApiArg>({
        query: queryArg => ({
          url: `/founder/applications/${encodeURIComponent(String(queryArg.applicationId))}/documents`,
          method: 'POST',
          body: queryArg.founderDocumentCreate,
        }),
        invalidatesTags: ['founderApplications'],
      }),
      deleteFounderDocument: build.mutation<
        DeleteFounderDocumentApiResponse,
        DeleteFounderDocumentApiArg
      >({
        query: queryArg => ({
          url: `/founder/applications/${encodeURIComponent(String(queryArg.applicationId))}/documents/${encodeURIComponent(String(queryArg.documentId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['founderApplications'],
      }),
      listFounderStartups: build.query<ListFounderStartupsApiResponse, ListFounderStartupsApiArg>({
        query: () => ({url: `/founder/startups`}),
        providesTags: ['founderStartups'],
      }),
      inviteCoFounder: build.mutation<InviteCoFounderApiResponse, InviteCoFounderApiArg>({
        query: queryArg => ({
          url: `/founder/startups/${encodeURIComponent(String(queryArg.startupId))}/founders`,
          method: 'POST',
          body: queryArg.coFounderInvitation,
        }),
        invalidatesTags: ['founderStartups'],
      }),
      removeCoFounder: build.mutation<RemoveCoFounderApiResponse, RemoveCoFounderApiArg>({
        query: queryArg => ({
          url: `/founder/startups/${encodeURIComponent(String(queryArg.startupId))}/founders`,
          method: 'DELETE',
          params: {
            email: queryArg.email,
          },
        }),
        invalidatesTags: ['founderStartups'],
      }),
      getFund: build.query<GetFundApiResponse, GetFundApiArg>({
        query: () => ({url: `/fund`}),
        providesTags: ['fund'],
      }),
      updateFund: build.mutation<UpdateFundApiResponse, UpdateFundApiArg>({
        query: queryArg => ({url: `/fund`, method: 'PUT', body: queryArg.fundProfileUpdate}),
        invalidatesTags: ['fund', 'profile'],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({url: `/health`}),
        providesTags: [],
      }),
      listImports: build.query<ListImportsApiResponse, ListImportsApiArg>({
        query: queryArg => ({
          url: `/imports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['imports'],
      }),
      createImport: build.mutation<CreateImportApiResponse, CreateImportApiArg>({
        query: queryArg => ({url: `/imports`, method: 'POST', body: queryArg.importCreate}),
        invalidatesTags: ['imports'],
      }),
      getImport: build.query<GetImportApiResponse, GetImportApiArg>({
        query: queryArg => ({url: `/imports/${encodeURIComponent(String(queryArg.importId))}`}),
        providesTags: [],
      }),
      discardImport: build.mutation<DiscardImportApiResponse, DiscardImportApiArg>({
        query: queryArg => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['imports'],
      }),
      getImportMapping: build.query<GetImportMappingApiResponse, GetImportMappingApiArg>({
        query: queryArg => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/mapping`,
        }),
        providesTags: [],
      }),
      selectImportSheet: build.mutation<SelectImportSheetApiResponse, SelectImportSheetApiArg>({
        query: queryArg => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/sheet`,
          method: 'PUT',
          body: queryArg.importSheetUpdate,
        }),
        invalidatesTags: ['imports'],
      }),
      selectImportEncoding: build.mutation<
        SelectImportEncodingApiResponse,
        SelectImportEncodingApiArg
      >({
        query: queryArg => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/encoding`,
          method: 'PUT',
          body: queryArg.importEncodingUpdate,
        }),
        invalidatesTags: ['imports'],
      }),
      previewImport: build.mutation<PreviewImportApiResponse, PreviewImportApiArg>({
        query: queryArg => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/preview`,
          method: 'POST',
          body: queryArg.importOptions,
        }),
        invalidatesTags: ['imports'],
      }),
      startImport: build.mutation<StartImportApiResponse, StartImportApiArg>({
        query: queryArg => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/start`,
          method: 'POST',
        }),
        invalidatesTags: ['imports'],
      }),
      undoImport: build.mutation<UndoImportApiResponse, UndoImportApiArg>({
        query: queryArg => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/undo`,
          method: 'POST',
        }),
        invalidatesTags: ['imports'],
      }),
      listImportRows: build.query<ListImportRowsApiResponse, ListImportRowsApiArg>({
        query: queryArg => ({
          url: `/imports/${encodeURIComponent(String(queryArg.importId))}/rows`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            filter: queryArg.filter,
          },
        }),
        providesTags: ['imports'],
      }),
      createUpload: build.mutation<CreateUploadApiResponse, CreateUploadApiArg>({
        query: queryArg => ({url: `/uploads`, method: 'POST', body: queryArg.uploadCreate}),
        invalidatesTags: [],
      }),
      appendUploadChunk: build.mutation<AppendUploadChunkApiResponse, AppendUploadChunkApiArg>({
        query: queryArg => ({
          url: `/uploads/${encodeURIComponent(String(queryArg.uploadId))}/chunks`,
          method: 'POST',
          body: queryArg.bodyAppendUploadChunk,
        }),
        invalidatesTags: [],
      }),
      cancelUpload: build.mutation<CancelUploadApiResponse, CancelUploadApiArg>({
        query: queryArg => ({
          url: `/uploads/${encodeURIComponent(String(queryArg.uploadId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [],
      }),
      listMeetings: build.query<ListMeetingsApiResponse, ListMeetingsApiArg>({
        query: queryArg => ({
          url: `/meetings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            start: queryArg.start,
            end: queryArg.end,
            applicationId: queryArg.applicationId,
          },
        }),
        providesTags: ['meetings'],
      }),
      createMeeting: build.mutation<CreateMeetingApiResponse, CreateMeetingApiArg>({
        query: queryArg => ({url: `/meetings`, method: 'POST', body: queryArg.meetingCreate}),
        invalidatesTags: ['meetings'],
      }),
      listNextMeetings: build.query<ListNextMeetingsApiResponse, ListNextMeetingsApiArg>({
        query: () => ({url: `/next-meetings`}),
        providesTags: ['meetings'],
      }),
      getMeeting: build.query<GetMeetingApiResponse, GetMeetingApiArg>({
        query: queryArg => ({url: `/meetings/${encodeURIComponent(String(queryArg.meetingId))}`}),
        providesTags: ['meetings'],
      }),
      updateMeeting: build.mutation<UpdateMeetingApiResponse, UpdateMeetingApiArg>({
        query: queryArg => ({
          url: `/meetings/${encodeURIComponent(String(queryArg.meetingId))}`,
          method: 'PATCH',
          body: queryArg.meetingUpdate,
        }),
        invalidatesTags: ['meetings'],
      }),
      cancelMeeting: build.mutation<CancelMeetingApiResponse, CancelMeetingApiArg>({
        query: queryArg => ({
          url: `/meetings/${encodeURIComponent(String(queryArg.meetingId))}/cancel`,
          method: 'POST',
          body: queryArg.meetingChangeRequest,
        }),
        invalidatesTags: ['meetings'],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: queryArg => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notifications'],
      }),
      countUnreadNotifications: build.query<
        CountUnreadNotificationsApiResponse,
        CountUnreadNotificationsApiArg
      >({
        query: () => ({url: `/notifications/unread-count`}),
        providesTags: ['notifications'],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: queryArg => ({
          url: `/notifications/read`,
          method: 'POST',
          body: queryArg.notificationReadMarks,
        }),
        invalidatesTags: ['notifications'],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({url: `/notifications/read-all`, method: 'POST'}),
        invalidatesTags: ['notifications'],
      }),
      sendPassNote: build.mutation<SendPassNoteApiResponse, SendPassNoteApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/pass-note`,
          method: 'POST',
          body: queryArg.passNoteCreate,
        }),
        invalidatesTags: ['applicationDetails'],
      }),
      getPitchOptions: build.query<GetPitchOptionsApiResponse, GetPitchOptionsApiArg>({
        query: () => ({url: `/pitch-options`}),
        providesTags: ['pitchOptions'],
      }),
      listPitches: build.query<ListPitchesApiResponse, ListPitchesApiArg>({
        query: queryArg => ({
          url: `/pitches`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['pitches'],
      }),
      createPitch: build.mutation<CreatePitchApiResponse, CreatePitchApiArg>({
        query: queryArg => ({url: `/pitches`, method: 'POST', body: queryArg.pitchCreate}),
        invalidatesTags: ['pitches', 'pitchOptions'],
      }),
      publishPitch: build.mutation<PublishPitchApiResponse, PublishPitchApiArg>({
        query: queryArg => ({
          url: `/pitches/${encodeURIComponent(String(queryArg.pitchId))}/publications`,
          method: 'PUT',
          body: queryArg.pitchPublicationUpdate,
        }),
        invalidatesTags: ['pitches'],
      }),
      unpublishPitch: build.mutation<UnpublishPitchApiResponse, UnpublishPitchApiArg>({
        query: queryArg => ({
          url: `/pitches/${encodeURIComponent(String(queryArg.pitchId))}/publications`,
          method: 'DELETE',
        }),
        invalidatesTags: ['pitches'],
      }),
      getPublishedPitch: build.query<GetPublishedPitchApiResponse, GetPublishedPitchApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/pitch`,
        }),
        providesTags: ['feed'],
      }),
      listApiKeys: build.query<ListApiKeysApiResponse, ListApiKeysApiArg>({
        query: queryArg => ({
          url: `/api-keys`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['apiKeys'],
      }),
      createApiKey: build.mutation<CreateApiKeyApiResponse, CreateApiKeyApiArg>({
        query: queryArg => ({url: `/api-keys`, method: 'POST', body: queryArg.apiKeyCreate}),
        invalidatesTags: ['apiKeys'],
      }),
      revokeApiKey: build.mutation<RevokeApiKeyApiResponse, RevokeApiKeyApiArg>({
        query: queryArg => ({
          url: `/api-keys/${encodeURIComponent(String(queryArg.keyId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['apiKeys'],
      }),
      upsertPlatformApplication: build.mutation<
        UpsertPlatformApplicationApiResponse,
        UpsertPlatformApplicationApiArg
      >({
        query: queryArg => ({
          url: `/platform/applications/${encodeURIComponent(String(queryArg.externalId))}`,
          method: 'PUT',
          body: queryArg.platformApplication,
        }),
        invalidatesTags: [],
      }),
      markHintSeen: build.mutation<MarkHintSeenApiResponse, MarkHintSeenApiArg>({
        query: queryArg => ({
          url: `/me/hints/${encodeURIComponent(String(queryArg.hintId))}`,
          method: 'PUT',
        }),
        invalidatesTags: [],
      }),
      describeSocket: build.query<DescribeSocketApiResponse, DescribeSocketApiArg>({
        query: () => ({url: `/ws`}),
        providesTags: [],
      }),
      listRecordings: build.query<ListRecordingsApiResponse, ListRecordingsApiArg>({
        query: queryArg => ({
          url: `/recordings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            meetingId: queryArg.meetingId,
          },
        }),
        providesTags: ['recordings'],
      }),
      createRecording: build.mutation<CreateRecordingApiResponse, CreateRecordingApiArg>({
        query: queryArg => ({url: `/recordings`, method: 'POST', body: queryArg.recordingCreate}),
        invalidatesTags: ['recordings'],
      }),
      countRecordings: build.query<CountRecordingsApiResponse, CountRecordingsApiArg>({
        query: () => ({url: `/recording-counts`}),
        providesTags: ['recordings'],
      }),
      getRecording: build.query<GetRecordingApiResponse, GetRecordingApiArg>({
        query: queryArg => ({
          url: `/recordings/${encodeURIComponent(String(queryArg.recordingId))}`,
        }),
        providesTags: ['recordings'],
      }),
      updateRecording: build.mutation<UpdateRecordingApiResponse, UpdateRecordingApiArg>({
        query: queryArg => ({
          url: `/recordings/${encodeURIComponent(String(queryArg.recordingId))}`,
          method: 'PATCH',
          body: queryArg.recordingUpdate,
        }),
        invalidatesTags: ['recordings'],
      }),
      deleteRecording: build.mutation<DeleteRecordingApiResponse, DeleteRecordingApiArg>({
        query: queryArg => ({
          url: `/recordings/${encodeURIComponent(String(queryArg.recordingId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['recordings'],
      }),
      getTranscript: build.query<GetTranscriptApiResponse, GetTranscriptApiArg>({
        query: queryArg => ({
          url: `/recordings/${encodeURIComponent(String(queryArg.recordingId))}/transcript`,
        }),
        providesTags: [],
      }),
      updateRecordingNotes: build.mutation<
        UpdateRecordingNotesApiResponse,
        UpdateRecordingNotesApiArg
      >({
        query: queryArg => ({
          url: `/recordings/${encodeURIComponent(String(queryArg.recordingId))}/notes`,
          method: 'PUT',
          body: queryArg.recordingNotesUpdate,
        }),
        invalidatesTags: ['recordings'],
      }),
      transcribeRecording: build.mutation<
        TranscribeRecordingApiResponse,
        TranscribeRecordingApiArg
      >({
        query: queryArg => ({
          url: `/recordings/${encodeURIComponent(String(queryArg.recordingId))}/transcribe`,
          method: 'POST',
        }),
        invalidatesTags: ['recordings'],
      }),
      getWorkingHours: build.query<GetWorkingHoursApiResponse, GetWorkingHoursApiArg>({
        query: () => ({url: `/me/working-hours`}),
        providesTags: ['workingHours'],
      }),
      setWorkingHours: build.mutation<SetWorkingHoursApiResponse, SetWorkingHoursApiArg>({
        query: queryArg => ({url: `/me/working-hours`, method: 'PUT', body: queryArg.workingHours}),
        invalidatesTags: ['workingHours'],
      }),
      listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>({
        query: () => ({url: `/time-zones`}),
        providesTags: [],
      }),
      searchAvailability: build.query<SearchAvailabilityApiResponse, SearchAvailabilityApiArg>({
        query: queryArg => ({
          url: `/availability`,
          params: {
            startAt: queryArg.startAt,
            durationMin: queryArg.durationMin,
            attendeeIds: queryArg.attendeeIds,
            ignoredMeetingId: queryArg.ignoredMeetingId,
            frequency: queryArg.frequency,
            untilDate: queryArg.untilDate,
            timeZone: queryArg.timeZone,
          },
        }),
        providesTags: ['meetings'],
      }),
      searchFreeTimes: build.query<SearchFreeTimesApiResponse, SearchFreeTimesApiArg>({
        query: queryArg => ({
          url: `/free-times`,
          params: {
            startAt: queryArg.startAt,
            durationMin: queryArg.durationMin,
            attendeeIds: queryArg.attendeeIds,
            ignoredMeetingId: queryArg.ignoredMeetingId,
          },
        }),
        providesTags: ['meetings'],
      }),
      getOpenProposal: build.query<GetOpenProposalApiResponse, GetOpenProposalApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/proposal`,
        }),
        providesTags: ['meetings'],
      }),
      createProposal: build.mutation<CreateProposalApiResponse, CreateProposalApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/proposal`,
          method: 'PUT',
          body: queryArg.proposalCreate,
        }),
        invalidatesTags: ['meetings'],
      }),
      withdrawProposal: build.mutation<WithdrawProposalApiResponse, WithdrawProposalApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/proposal`,
          method: 'DELETE',
        }),
        invalidatesTags: ['meetings'],
      }),
      getFounderSchedule: build.query<GetFounderScheduleApiResponse, GetFounderScheduleApiArg>({
        query: () => ({url: `/founder/schedule`}),
        providesTags: ['founderSchedule'],
      }),
      pickProposedTime: build.mutation<PickProposedTimeApiResponse, PickProposedTimeApiArg>({
        query: queryArg => ({
          url: `/founder/proposals/${encodeURIComponent(String(queryArg.proposalId))}/pick`,
          method: 'POST',
          body: queryArg.slotChoice,
        }),
        invalidatesTags: ['founderSchedule'],
      }),
      searchApplications: build.query<SearchApplicationsApiResponse, SearchApplicationsApiArg>({
        query: queryArg => ({
          url: `/search`,
          params: {
            text: queryArg.text,
          },
        }),
        providesTags: ['applicationLists'],
      }),
      getAiSummaryStatus: build.query<GetAiSummaryStatusApiResponse, GetAiSummaryStatusApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/ai-summary`,
        }),
        providesTags: ['aiSummaries'],
      }),
      requestAiSummary: build.mutation<RequestAiSummaryApiResponse, RequestAiSummaryApiArg>({
        query: queryArg => ({
          url: `/applications/${encodeURIComponent(String(queryArg.applicationId))}/ai-summary`,
          method: 'POST',
        }),
        invalidatesTags: ['aiSummaries'],
      }),
      inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>({
        query: queryArg => ({url: `/members`, method: 'POST', body: queryArg.memberInvitation}),
        invalidatesTags: ['fund'],
      }),
      resendInvitation: build.mutation<ResendInvitationApiResponse, ResendInvitationApiArg>({
        query: queryArg => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}/invitation`,
          method: 'POST',
        }),
        invalidatesTags: ['fund'],
      }),
      updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
        query: queryArg => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
          method: 'PATCH',
          body: queryArg.memberUpdate,
        }),
        invalidatesTags: ['fund'],
      }),
      removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
        query: queryArg => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
          method: 'DELETE',
          params: {
            successorId: queryArg.successorId,
          },
        }),
        invalidatesTags: ['fund'],
      }),
      getTodayCounts: build.query<GetTodayCountsApiResponse, GetTodayCountsApiArg>({
        query: () => ({url: `/today-counts`}),
        providesTags: ['applicationLists', 'boardSummary', 'documentRequests'],
      }),
    }),
    overrideExisting: false,
  });
export {injectedRtkApi as api};
export type UpdatePhotoApiResponse = unknown;
export type UpdatePhotoApiArg = {
  photoUpdate: PhotoUpdate;
};
export type SendPasswordCodeApiResponse = unknown;
export type SendPasswordCodeApiArg = void;
export type UpdatePasswordApiResponse = unknown;
export type UpdatePasswordApiArg = {
  passwordUpdate: PasswordUpdate;
};
export type ListDevicesApiResponse = /** status 200 Successful Response */ SignedInDevicePage;
export type ListDevicesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type RevokeDeviceApiResponse = unknown;
export type RevokeDeviceApiArg = {
  deviceId: string;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  successorId?: string | null;
};
export type GetProfileApiResponse = /** status 200 Successful Response */ UserProfile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Successful Response */ UserProfile;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type ListActivityApiResponse = /** status 200 Successful Response */ ActivityPage;
export type ListActivityApiArg = {
  applicationId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateAgentRunApiResponse = /** status 201 Successful Response */ AgentRun;
export type CreateAgentRunApiArg = {
  agentRunCreate: AgentRunCreate;
};
export type ListAgentRunsApiResponse = /** status 200 Successful Response */ AgentRunPage;
export type ListAgentRunsApiArg = {
  cursor?: string | null;
  limit?: number;
  conversationId?: string | null;
};
export type CancelActiveAgentRunsApiResponse = unknown;
export type CancelActiveAgentRunsApiArg = void;
export type GetAgentRunApiResponse = /** status 200 Successful Response */ AgentRun;
export type GetAgentRunApiArg = {
  runId: string;
};
export type CancelAgentRunApiResponse = /** status 200 Successful Response */ AgentRun;
export type CancelAgentRunApiArg = {
  runId: string;
};
export type ConfirmAgentActionApiResponse = /** status 200 Successful Response */ ProposedAction;
export type ConfirmAgentActionApiArg = {
  actionId: string;
};
export type RejectAgentActionApiResponse = /** status 200 Successful Response */ ProposedAction;
export type RejectAgentActionApiArg = {
  actionId: string;
};
export type ListAgentConversationsApiResponse =
  /** status 200 Successful Response */ AgentConversationPage;
export type ListAgentConversationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type DeleteAgentConversationApiResponse = unknown;
export type DeleteAgentConversationApiArg = {
  conversationId: string;
};
export type GetAnalyticsApiResponse = /** status 200 Successful Response */ Analytics;
export type GetAnalyticsApiArg = {
  days?: PeriodDays;
};
export type ListApplicationsApiResponse = /** status 200 Successful Response */ ApplicationPage;
export type ListApplicationsApiArg = {
  cursor?: string | null;
  limit?: number;
  stage?: Stage | null;
  minScore?: number | null;
  sectors?: string[];
  rounds?: Round[];
  countries?: string[];
  fitsThesis?: boolean;
  leadManagerId?: string | null;
  sort?: ApplicationSort;
};
export type GetApplicationApiResponse = /** status 200 Successful Response */ ApplicationDetail;
export type GetApplicationApiArg = {
  applicationId: string;
};
export type UpdateStageApiResponse = /** status 200 Successful Response */ ApplicationCard;
export type UpdateStageApiArg = {
  applicationId: string;
  stageUpdate: StageUpdate;
};
export type DeleteApplicationApiResponse = unknown;
export type DeleteApplicationApiArg = {
  applicationId: string;
};
export type UndoStageChangeApiResponse = /** status 200 Successful Response */ ApplicationCard;
export type UndoStageChangeApiArg = {
  changeId: string;
};
export type SetPassReasonApiResponse = /** status 200 Successful Response */ ApplicationCard;
export type SetPassReasonApiArg = {
  changeId: string;
  passReasonUpdate: PassReasonUpdate;
};
export type GetFactOptionsApiResponse = /** status 200 Successful Response */ FactOptions;
export type GetFactOptionsApiArg = void;
export type SendSignInCodeApiResponse = unknown;
export type SendSignInCodeApiArg = {
  codeRequest: CodeRequest;
};
export type SignInWithCodeApiResponse = /** status 200 Successful Response */ TokenPair;
export type SignInWithCodeApiArg = {
  codeSignInRequest: CodeSignInRequest;
};
export type SignInWithPasswordApiResponse = /** status 200 Successful Response */ TokenPair;
export type SignInWithPasswordApiArg = {
  passwordSignInRequest: PasswordSignInRequest;
};
export type RefreshTokensApiResponse = /** status 200 Successful Response */ TokenPair;
export type RefreshTokensApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetBoardSummaryApiResponse = /** status 200 Successful Response */ BoardSummary;
export type GetBoardSummaryApiArg = {
  stage?: Stage | null;
  minScore?: number | null;
  sectors?: string[];
  rounds?: Round[];
  countries?: string[];
  fitsThesis?: boolean;
  leadManagerId?: string | null;
};
export type GetFilterOptionsApiResponse = /** status 200 Successful Response */ FilterOptions;
export type GetFilterOptionsApiArg = void;
export type GetMeetingBriefApiResponse = /** status 200 Successful Response */ MeetingBrief;
export type GetMeetingBriefApiArg = {
  meetingId: string;
};
export type GetCalendarFeedLinkApiResponse = /** status 200 Successful Response */ CalendarFeedLink;
export type GetCalendarFeedLinkApiArg = void;
export type CreateCalendarFeedLinkApiResponse =
  /** status 200 Successful Response */ CalendarFeedLink;
export type CreateCalendarFeedLinkApiArg = void;
export type RevokeCalendarFeedLinkApiResponse = unknown;
export type RevokeCalendarFeedLinkApiArg = void;
export type ListChatThreadsApiResponse = /** status 200 Successful Response */ ThreadPage;
export type ListChatThreadsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type SearchChatsApiResponse = /** status 200 Successful Response */ ChatSearchResults;
export type SearchChatsApiArg = {
  text?: string;
};
export type CountUnreadMessagesApiResponse =
  /** status 200 Successful Response */ UnreadMessageCount;
export type CountUnreadMessagesApiArg = void;
export type GetChatThreadApiResponse = /** status 200 Successful Response */ ThreadDetail;
export type GetChatThreadApiArg = {
  applicationId: string;
};
export type ListMessagesApiResponse = /** status 200 Successful Response */ MessagePage;
export type ListMessagesApiArg = {
  applicationId: string;
  cursor?: number | null;
  limit?: number;
};
export type SendMessageApiResponse = /** status 200 Successful Response */ MessageItem;
export type SendMessageApiArg = {
  applicationId: string;
  messageCreate: MessageCreate;
};
export type MarkMessagesReadApiResponse = unknown;
export type MarkMessagesReadApiArg = {
  applicationId: string;
  messageReadMarks: MessageReadMarks;
};
export type ListCommentsApiResponse = /** status 200 Successful Response */ CommentPage;
export type ListCommentsApiArg = {
  cursor?: string | null;
  limit?: number;
  applicationId: string;
};
export type CreateCommentApiResponse = /** status 200 Successful Response */ CommentItem;
export type CreateCommentApiArg = {
  commentCreate: CommentCreate;
};
export type UpdateCommentApiResponse = /** status 200 Successful Response */ CommentItem;
export type UpdateCommentApiArg = {
  commentId: string;
  commentUpdate: CommentUpdate;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  commentId: string;
};
export type ListLikesApiResponse = /** status 200 Successful Response */ LikePage;
export type ListLikesApiArg = {
  cursor?: string | null;
  limit?: number;
  applicationId: string;
};
export type AddLikeApiResponse = /** status 200 Successful Response */ ApplicationCard;
export type AddLikeApiArg = {
  likeCreate: LikeCreate;
};
export type RemoveLikeApiResponse = /** status 200 Successful Response */ ApplicationCard;
export type RemoveLikeApiArg = {
  applicationId: string;
};
export type GetExchangeRatesApiResponse = /** status 200 Successful Response */ ExchangeRateTable;
export type GetExchangeRatesApiArg = void;
export type SetLeadApiResponse = /** status 200 Successful Response */ ApplicationCard;
export type SetLeadApiArg = {
  applicationId: string;
  leadUpdate: LeadUpdate;
};
export type CreateDealApiResponse = /** status 200 Successful Response */ ApplicationCard;
export type CreateDealApiArg = {
  dealCreate: DealCreate;
};
export type SearchDuplicateDealsApiResponse = /** status 200 Successful Response */ ApplicationPage;
export type SearchDuplicateDealsApiArg = {
  name: string;
  website?: string;
  excludedId?: string | null;
};
export type GetPrivateDealApiResponse = /** status 200 Successful Response */ PrivateDeal;
export type GetPrivateDealApiArg = {
  applicationId: string;
};
export type UpdateDealApiResponse = /** status 200 Successful Response */ ApplicationCard;
export type UpdateDealApiArg = {
  applicationId: string;
  dealUpdate: DealUpdate;
};
export type InviteFounderApiResponse = /** status 200 Successful Response */ ApplicationCard;
export type InviteFounderApiArg = {
  applicationId: string;
  dealInvitation: DealInvitation;
};
export type AttachFundDocumentApiResponse = /** status 200 Successful Response */ DocumentItem;
export type AttachFundDocumentApiArg = {
  applicationId: string;
  fundDocumentCreate: FundDocumentCreate;
};
export type DeleteFundDocumentApiResponse = unknown;
export type DeleteFundDocumentApiArg = {
  applicationId: string;
  documentId: string;
};
export type ListDocumentRequestsApiResponse =
  /** status 200 Successful Response */ DocumentRequestPage;
export type ListDocumentRequestsApiArg = {
  cursor?: string | null;
  limit?: number;
  applicationId?: string | null;
};
export type CreateDocumentRequestApiResponse =
  /** status 200 Successful Response */ DocumentRequestItem;
export type CreateDocumentRequestApiArg = {
  documentRequestCreate: DocumentRequestCreate;
};
export type AcceptDocumentRequestApiResponse =
  /** status 200 Successful Response */ DocumentRequestItem;
export type AcceptDocumentRequestApiArg = {
  requestId: string;
};
export type ReopenDocumentRequestApiResponse =
  /** status 200 Successful Response */ DocumentRequestItem;
export type ReopenDocumentRequestApiArg = {
  requestId: string;
  documentReview: DocumentReview;
};
export type WithdrawDocumentRequestApiResponse = unknown;
export type WithdrawDocumentRequestApiArg = {
  requestId: string;
};
export type ListFounderDocumentRequestsApiResponse =
  /** status 200 Successful Response */ FounderDocumentRequestPage;
export type ListFounderDocumentRequestsApiArg = {
  cursor?: string | null;
  limit?: number;
  applicationId?: string | null;
};
export type UploadRequestedDocumentApiResponse =
  /** status 200 Successful Response */ FounderDocumentRequest;
export type UploadRequestedDocumentApiArg = {
  requestId: string;
  requestedFileUpload: RequestedFileUpload;
};
export type CreateExportApiResponse = /** status 200 Successful Response */ ExportStatus;
export type CreateExportApiArg = {
  exportCreate: ExportCreate;
};
export type GetExportApiResponse = /** status 200 Successful Response */ ExportStatus;
export type GetExportApiArg = {
  exportId: string;
};
export type ListFeedApiResponse = /** status 200 Successful Response */ FeedPage;
export type ListFeedApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateNewsPostApiResponse = /** status 200 Successful Response */ NewsFeedItem;
export type CreateNewsPostApiArg = {
  newsPostCreate: NewsPostCreate;
};
export type DeleteNewsPostApiResponse = unknown;
export type DeleteNewsPostApiArg = {
  postId: string;
};
export type SearchFundByLinkApiResponse = /** status 200 Successful Response */ PublicFund;
export type SearchFundByLinkApiArg = {
  fundLink: string;
  sourceApplicationId: string;
};
export type ListFounderApplicationsApiResponse =
  /** status 200 Successful Response */ FounderApplicationPage;
export type ListFounderApplicationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ApplyToFundApiResponse = /** status 200 Successful Response */ FounderApplicationDetail;
export type ApplyToFundApiArg = {
  founderApplicationCreate: FounderApplicationCreate;
};
export type GetFounderApplicationApiResponse =
  /** status 200 Successful Response */ FounderApplicationDetail;
export type GetFounderApplicationApiArg = {
  applicationId: string;
};
export type UpdateFounderApplicationApiResponse =
  /** status 200 Successful Response */ FounderApplicationDetail;
export type UpdateFounderApplicationApiArg = {
  applicationId: string;
  factsEdit: FactsEdit;
};
export type UpdatePlanStepApiResponse = unknown;
export type UpdatePlanStepApiArg = {
  applicationId: string;
  stepId: string;
  stepUpdate: StepUpdate;
};
export type AddFounderDocumentApiResponse = unknown;
export type AddFounderDocumentApiArg = {
  applicationId: string;
  founderDocumentCreate: FounderDocumentCreate;
};
export type DeleteFounderDocumentApiResponse = unknown;
export type DeleteFounderDocumentApiArg = {
  applicationId: string;
  documentId: string;
};
export type ListFounderStartupsApiResponse = /** status 200 Successful Response */ StartupTeamPage;
export type ListFounderStartupsApiArg = void;
export type InviteCoFounderApiResponse = unknown;
export type InviteCoFounderApiArg = {
  startupId: string;
  coFounderInvitation: CoFounderInvitation;
};
export type RemoveCoFounderApiResponse = unknown;
export type RemoveCoFounderApiArg = {
  startupId: string;
  email: string;
};
export type GetFundApiResponse = /** status 200 Successful Response */ FundProfile;
export type GetFundApiArg = void;
export type UpdateFundApiResponse = /** status 200 Successful Response */ FundProfile;
export type UpdateFundApiArg = {
  fundProfileUpdate: FundProfileUpdate;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type ListImportsApiResponse = /** status 200 Successful Response */ ImportPage;
export type ListImportsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateImportApiResponse = /** status 200 Successful Response */ ImportDetail;
export type CreateImportApiArg = {
  importCreate: ImportCreate;
};
export type GetImportApiResponse = /** status 200 Successful Response */ ImportDetail;
export type GetImportApiArg = {
  importId: string;
};
export type DiscardImportApiResponse = unknown;
export type DiscardImportApiArg = {
  importId: string;
};
export type GetImportMappingApiResponse = /** status 200 Successful Response */ ImportMapping;
export type GetImportMappingApiArg = {
  importId: string;
};
export type SelectImportSheetApiResponse = /** status 200 Successful Response */ ImportDetail;
export type SelectImportSheetApiArg = {
  importId: string;
  importSheetUpdate: ImportSheetUpdate;
};
export type SelectImportEncodingApiResponse = /** status 200 Successful Response */ ImportDetail;
export type SelectImportEncodingApiArg = {
  importId: string;
  importEncodingUpdate: ImportEncodingUpdate;
};
export type PreviewImportApiResponse = /** status 200 Successful Response */ ImportDetail;
export type PreviewImportApiArg = {
  importId: string;
  importOptions: ImportOptions;
};
export type StartImportApiResponse = /** status 200 Successful Response */ ImportDetail;
export type StartImportApiArg = {
  importId: string;
};
export type UndoImportApiResponse = /** status 200 Successful Response */ ImportDetail;
export type UndoImportApiArg = {
  importId: string;
};
export type ListImportRowsApiResponse = /** status 200 Successful Response */ RowReportPage;
export type ListImportRowsApiArg = {
  importId: string;
  cursor?: string | null;
  limit?: number;
  filter?: 'all' | 'problems' | 'duplicates';
};
export type CreateUploadApiResponse = /** status 200 Successful Response */ UploadStatus;
export type CreateUploadApiArg = {
  uploadCreate: UploadCreate;
};
export type AppendUploadChunkApiResponse = /** status 200 Successful Response */ UploadStatus;
export type AppendUploadChunkApiArg = {
  uploadId: string;
  bodyAppendUploadChunk: BodyAppendUploadChunk;
};
export type CancelUploadApiResponse = unknown;
export type CancelUploadApiArg = {
  uploadId: string;
};
export type ListMeetingsApiResponse = /** status 200 Successful Response */ MeetingPage;
export type ListMeetingsApiArg = {
  cursor?: string | null;
  limit?: number;
  start?: string | null;
  end?: string | null;
  applicationId?: string | null;
};
export type CreateMeetingApiResponse = /** status 200 Successful Response */ MeetingItem;
export type CreateMeetingApiArg = {
  meetingCreate: MeetingCreate;
};
export type ListNextMeetingsApiResponse = /** status 200 Successful Response */ MeetingPage;
export type ListNextMeetingsApiArg = void;
export type GetMeetingApiResponse = /** status 200 Successful Response */ MeetingItem;
export type GetMeetingApiArg = {
  meetingId: string;
};
export type UpdateMeetingApiResponse = /** status 200 Successful Response */ MeetingItem;
export type UpdateMeetingApiArg = {
  meetingId: string;
  meetingUpdate: MeetingUpdate;
};
export type CancelMeetingApiResponse = /** status 200 Successful Response */ MeetingItem;
export type CancelMeetingApiArg = {
  meetingId: string;
  meetingChangeRequest: MeetingChangeRequest;
};
export type ListNotificationsApiResponse = /** status 200 Successful Response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadNotificationsApiResponse =
  /** status 200 Successful Response */ UnreadNotificationCount;
export type CountUnreadNotificationsApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  notificationReadMarks: NotificationReadMarks;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type SendPassNoteApiResponse = /** status 200 Successful Response */ ApplicationCard;
export type SendPassNoteApiArg = {
  applicationId: string;
  passNoteCreate: PassNoteCreate;
};
export type GetPitchOptionsApiResponse = /** status 200 Successful Response */ PitchOptions;
export type GetPitchOptionsApiArg = void;
export type ListPitchesApiResponse = /** status 200 Successful Response */ FounderPitchPage;
export type ListPitchesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreatePitchApiResponse = /** status 200 Successful Response */ FounderPitch;
export type CreatePitchApiArg = {
  pitchCreate: PitchCreate;
};
export type PublishPitchApiResponse = /** status 200 Successful Response */ FounderPitch;
export type PublishPitchApiArg = {
  pitchId: string;
  pitchPublicationUpdate: PitchPublicationUpdate;
};
export type UnpublishPitchApiResponse = /** status 200 Successful Response */ FounderPitch;
export type UnpublishPitchApiArg = {
  pitchId: string;
};
export type GetPublishedPitchApiResponse = /** status 200 Successful Response */ PublishedPitch;
export type GetPublishedPitchApiArg = {
  applicationId: string;
};
export type ListApiKeysApiResponse = /** status 200 Successful Response */ ApiKeyPage;
export type ListApiKeysApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateApiKeyApiResponse = /** status 200 Successful Response */ CreatedApiKey;
export type CreateApiKeyApiArg = {
  apiKeyCreate: ApiKeyCreate;
};
export type RevokeApiKeyApiResponse = unknown;
export type RevokeApiKeyApiArg = {
  keyId: string;
};
export type UpsertPlatformApplicationApiResponse =
  /** status 200 Successful Response */ PlatformApplicationResult;
export type UpsertPlatformApplicationApiArg = {
  externalId: string;
  platformApplication: PlatformApplication;
};
export type MarkHintSeenApiResponse = /** status 200 Successful Response */ UserProfile;
export type MarkHintSeenApiArg = {
  hintId: string;
};
export type DescribeSocketApiResponse = /** status 200 Successful Response */ RealtimeEvent;
export type DescribeSocketApiArg = void;
export type ListRecordingsApiResponse = /** status 200 Successful Response */ RecordingPage;
export type ListRecordingsApiArg = {
  cursor?: string | null;
  limit?: number;
  meetingId?: string | null;
};
export type CreateRecordingApiResponse = /** status 200 Successful Response */ RecordingDetail;
export type CreateRecordingApiArg = {
  recordingCreate: RecordingCreate;
};
export type CountRecordingsApiResponse = /** status 200 Successful Response */ RecordingCounts;
export type CountRecordingsApiArg = void;
export type GetRecordingApiResponse = /** status 200 Successful Response */ RecordingDetail;
export type GetRecordingApiArg = {
  recordingId: string;
};
export type UpdateRecordingApiResponse = /** status 200 Successful Response */ RecordingDetail;
export type UpdateRecordingApiArg = {
  recordingId: string;
  recordingUpdate: RecordingUpdate;
};
export type DeleteRecordingApiResponse = unknown;
export type DeleteRecordingApiArg = {
  recordingId: string;
};
export type GetTranscriptApiResponse = /** status 200 Successful Response */ RecordingTranscript;
export type GetTranscriptApiArg = {
  recordingId: string;
};
export type UpdateRecordingNotesApiResponse = /** status 200 Successful Response */ RecordingDetail;
export type UpdateRecordingNotesApiArg = {
  recordingId: string;
  recordingNotesUpdate: RecordingNotesUpdate;
};
export type TranscribeRecordingApiResponse = /** status 200 Successful Response */ RecordingDetail;
export type TranscribeRecordingApiArg = {
  recordingId: string;
};
export type GetWorkingHoursApiResponse = /** status 200 Successful Response */ WorkingHours;
export type GetWorkingHoursApiArg = void;
export type SetWorkingHoursApiResponse = unknown;
export type SetWorkingHoursApiArg = {
  workingHours: WorkingHours;
};
export type ListTimeZonesApiResponse = /** status 200 Successful Response */ string[];
export type ListTimeZonesApiArg = void;
export type SearchAvailabilityApiResponse = /** status 200 Successful Response */ Availability;
export type SearchAvailabilityApiArg = {
  startAt: string;
  durationMin: number;
  attendeeIds: string[];
  ignoredMeetingId?: string | null;
  frequency?: Frequency | null;
  untilDate?: string | null;
  timeZone?: string | null;
};
export type SearchFreeTimesApiResponse = /** status 200 Successful Response */ FreeTimes;
export type SearchFreeTimesApiArg = {
  startAt: string;
  durationMin: number;
  attendeeIds: string[];
  ignoredMeetingId?: string | null;
};
export type GetOpenProposalApiResponse = /** status 200 Successful Response */ OpenProposal;
export type GetOpenProposalApiArg = {
  applicationId: string;
};
export type CreateProposalApiResponse = unknown;
export type CreateProposalApiArg = {
  applicationId: string;
  proposalCreate: ProposalCreate;
};
export type WithdrawProposalApiResponse = unknown;
export type WithdrawProposalApiArg = {
  applicationId: string;
};
export type GetFounderScheduleApiResponse = /** status 200 Successful Response */ FounderSchedule;
export type GetFounderScheduleApiArg = void;
export type PickProposedTimeApiResponse = /** status 200 Successful Response */ FounderMeeting;
export type PickProposedTimeApiArg = {
  proposalId: string;
  slotChoice: SlotChoice;
};
export type SearchApplicationsApiResponse = /** status 200 Successful Response */ SearchResults;
export type SearchApplicationsApiArg = {
  text: string;
};
export type GetAiSummaryStatusApiResponse = /** status 200 Successful Response */ AiSummaryStatus;
export type GetAiSummaryStatusApiArg = {
  applicationId: string;
};
export type RequestAiSummaryApiResponse = /** status 202 Successful Response */ AiSummaryStatus;
export type RequestAiSummaryApiArg = {
  applicationId: string;
};
export type InviteMemberApiResponse = /** status 200 Successful Response */ Member;
export type InviteMemberApiArg = {
  memberInvitation: MemberInvitation;
};
export type ResendInvitationApiResponse = unknown;
export type ResendInvitationApiArg = {
  memberId: string;
};
export type UpdateMemberApiResponse = /** status 200 Successful Response */ Member;
export type UpdateMemberApiArg = {
  memberId: string;
  memberUpdate: MemberUpdate;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  memberId: string;
  successorId?: string | null;
};
export type GetTodayCountsApiResponse = /** status 200 Successful Response */ TodayCounts;
export type GetTodayCountsApiArg = void;
export type ErrorResponse = {
  code: string;
  message: string;
  fields: {
    [key: string]: string;
  } | null;
  details: {
    [key: string]: string;
  } | null;
};
export type PhotoUpdate = {
  uploadId: string | null;
};
export type PasswordUpdate = {
  code: string;
  password: string;
};
export type SignedInDevice = {
  id: string;
  deviceName: string;
  isCurrent: boolean;
  createdAt: string;
  lastActiveAt: string;
};
export type SignedInDevicePage = {
  items: SignedInDevice[];
  nextCursor: string | null;
};
export type Role = 'manager' | 'director' | 'admin' | 'founder';
export type UserProfile = {
  id: string;
  email: string;
  name: string;
  role: Role;
  isAdmin: boolean;
  fundId: string | null;
  startupId: string | null;
  tenantName: string | null;
  photoUrl: string | null;
  hasPassword: boolean;
  aiConsent: boolean;
  aiConsentAt: string | null;
  seenHints: string[];
  currency: string;
  timeZone: string;
  emailNotifications: boolean;
};
export type ProfileUpdate = {
  name?: string | null;
  currency?: string | null;
  timeZone?: string | null;
  emailNotifications?: boolean | null;
  aiConsent?: boolean | null;
  seenHints?: string[] | null;
};
export type CommentItem = {
  kind: 'comment';
  id: string;
  applicationId: string;
  authorId: string;
  text: string;
  mentions: string[];
  createdAt: string;
  editedAt: string | null;
};
export type ApplicationSource = 'form' | 'manual' | 'import' | 'platform';
export type CreationActivity = {
  id: string;
  createdAt: string;
  kind: 'creation';
  source: ApplicationSource;
};
export type DocumentActivity = {
  id: string;
  createdAt: string;
  kind: 'document_added' | 'document_requested' | 'document_accepted';
  actorId: string | null;
  name: string;
};
export type TimedText = {
  startSec: number;
  text: string;
};
export type NextStepShortcut = 'request_document' | 'schedule';
export type RecordingNextStep = {
  text: string;
  shortcut: NextStepShortcut | null;
  documentName: string | null;
};
export type RecordingSummary = {
  isModelWritten: boolean;
  keyPoints: TimedText[];
  nextSteps: RecordingNextStep[];
};
export type RecordingActivity = {
  id: string;
  createdAt: string;
  kind: 'recording';
  actorId: string;
  title: string;
  isDraft: boolean;
  summary: RecordingSummary;
};
export type Stage = 'new' | 'in_review' | 'pipeline' | 'portfolio' | 'passed';
export type PassReason = 'thesis' | 'too_early' | 'traction' | 'team' | 'market' | 'terms';
export type StageActivity = {
  id: string;
  createdAt: string;
  kind: 'stage_change';
  actorId: string;
  fromStage: Stage;
  toStage: Stage;
  passReason: PassReason | null;
};
export type ActivityPage = {
  items: (
    | ({
        kind: 'comment';
      } & CommentItem)
    | ({
        kind: 'creation';
      } & CreationActivity)
    | ({
        kind: 'document_accepted';
      } & DocumentActivity)
    | ({
        kind: 'document_added';
      } & DocumentActivity)
    | ({
        kind: 'document_requested';
      } & DocumentActivity)
    | ({
        kind: 'recording';
      } & RecordingActivity)
    | ({
        kind: 'stage_change';
      } & StageActivity)
  )[];
  nextCursor: string | null;
  totalCount: number;
};
export type RunState = 'planning' | 'running' | 'done' | 'failed' | 'cancelled';
export type AgentStep = {
  text: string;
  done: boolean;
};
export type AgentThread = {
  id: string;
  runId: string;
  title: string;
  steps: AgentStep[];
  progress: number;
};
export type ActionKind = 'move_stage' | 'set_lead' | 'request_document';
export type MoveStagePayload = {
  applicationId: string;
  applicationName: string;
  kind: 'move_stage';
  expectedStage: Stage;
  stage: Stage;
};
export type SetLeadPayload = {
  applicationId: string;
  applicationName: string;
  kind: 'set_lead';
  expectedLeadId: string | null;
  leadManagerId: string | null;
};
export type RequestDocumentPayload = {
  applicationId: string;
  applicationName: string;
  kind: 'request_document';
  documentName: string;
};
export type ActionStatus = 'pending' | 'confirmed' | 'rejected';
export type ProposedAction = {
  id: string;
  runId: string;
  kind: ActionKind;
  payload: MoveStagePayload | SetLeadPayload | RequestDocumentPayload;
  status: ActionStatus;
  logoUrl: string | null;
  expiresAt: string;
  isExpired: boolean;
};
export type AgentRun = {
  id: string;
  version: number;
  userId: string;
  conversationId: string;
  prompt: string;
  isVoice: boolean;
  state: RunState;
  threads: AgentThread[];
  answerMarkdown: string | null;
  suggestions: string[];
  errorCode: string | null;
  createdAt: string;
  actions: ProposedAction[];
};
export type AgentRunCreate = {
  id?: string;
  conversationId?: string;
  prompt?: string | null;
  voiceUploadId?: string | null;
  replacesRunId?: string | null;
};
export type AgentRunPage = {
  items: AgentRun[];
  nextCursor: string | null;
};
export type AgentConversation = {
  id: string;
  title: string | null;
  runCount: number;
  pendingActionCount: number;
  isActive: boolean;
  updatedAt: string;
};
export type AgentConversationPage = {
  items: AgentConversation[];
  nextCursor: string | null;
};
export type FunnelStep = {
  stage: Stage;
  count: number;
  conversionPercent: number | null;
};
export type PeriodFigures = {
  applicationCount: number;
  averageScore: number | null;
  medianDecisionHours: number | null;
  funnel: FunnelStep[];
};
export type WeekCount = {
  weekStart: string;
  count: number;
};
export type ManagerCount = {
  managerId: string;
  name: string;
  count: number;
  previousCount: number;
};
export type PassReasonCount = {
  reason: PassReason | null;
  count: number;
  previousCount: number;
};
export type Analytics = {
  days: number;
  current: PeriodFigures;
  previous: PeriodFigures;
  weeks: WeekCount[];
  managers: ManagerCount[];
  passReasons: PassReasonCount[];
};
export type PeriodDays = 30 | 90;
export type Round = 'pre_seed' | 'seed' | 'series_a' | 'series_b' | 'series_c_plus';
export type CategoryScores = {
  application: number;
  deck: number;
  traction: number;
  team: number;
  product: number;
  materials: number;
};
export type AssessmentSource = 'rubric' | 'model' | 'platform';
export type Category = 'application' | 'deck' | 'traction' | 'team' | 'product' | 'materials';
export type ThesisFit = 'fits' | 'sector' | 'round' | 'country' | 'cheque';
export type ApplicationCard = {
  id: string;
  version: number;
  name: string;
  logoUrl: string | null;
  sector: string | null;
  round: Round | null;
  city: string | null;
  country: string | null;
  stage: Stage;
  stageChangedAt: string;
  stageChangedById: string | null;
  latestChangeId: string | null;
  passReason: PassReason | null;
  hasPassNote: boolean;
  leadManagerId: string | null;
  scoreTotal: number;
  scores: CategoryScores;
  scoreSource: AssessmentSource;
  missingCategories: Category[];
  summary: string;
  summarySource: AssessmentSource;
  strengths: string[];
  risks: string[];
  currency: string;
  askAmount: number | null;
  roundSize: number | null;
  monthlyRevenue: number | null;
  monthlyGrowthPercent: number | null;
  customerCount: number | null;
  runwayMonths: number | null;
  teamNames: string[];
  thesisFit: ThesisFit | null;
  isPrivate: boolean;
  previousDecision: Stage | null;
  documentCount: number;
  commentCount: number;
  likerIds: string[];
  openRequestName: string | null;
  pitchDurationSec: number | null;
  lastActivityAt: string;
  createdAt: string;
};
export type ApplicationPage = {
  items: ApplicationCard[];
  nextCursor: string | null;
};
export type ApplicationSort = 'score' | 'newest' | 'oldest' | 'recently_moved';
export type ProductStage = 'idea' | 'prototype' | 'beta' | 'live';
export type Metric = {
  label: string;
  value: string;
};
export type TeamMember = {
  name: string;
  role: string | null;
  isFullTime: boolean;
  isTechnical: boolean;
  hasFoundedBefore: boolean;
  experienceYears: number | null;
};
export type ApplicationFacts = {
  name: string;
  website: string | null;
  description: string | null;
  problem: string | null;
  market: string | null;
  businessModel: string | null;
  advantage: string | null;
  useOfFunds: string | null;
  sector: string | null;
  round: Round | null;
  country: string | null;
  city: string | null;
  currency: string;
  askAmount: number | null;
  roundSize: number | null;
  monthlyRevenue: number | null;
  monthlyGrowthPercent: number | null;
  customerCount: number | null;
  runwayMonths: number | null;
  productStage: ProductStage | null;
  demoUrl: string | null;
  metrics: Metric[];
  team: TeamMember[];
};
export type CriterionScore = {
  key: string;
  label: string;
  points: number;
  maxPoints: number;
  evidence: string;
};
export type CategoryExplanation = {
  category: Category;
  score: number;
  isProvided: boolean;
  criteria: CriterionScore[];
};
export type DocumentKind = 'deck' | 'financial_model' | 'cap_table' | 'other';
export type FileLink = {
  id: string;
  name: string;
  contentType: string;
  sizeBytes: number;
  url: string;
};
export type DocumentItem = {
  id: string;
  kind: DocumentKind;
  isFromFund: boolean;
  file: FileLink;
  createdAt: string;
};
export type ExtraField = {
  label: string;
  value: string;
};
export type ApplicationDetail = {
  id: string;
  version: number;
  name: string;
  logoUrl: string | null;
  sector: string | null;
  round: Round | null;
  city: string | null;
  country: string | null;
  stage: Stage;
  stageChangedAt: string;
  stageChangedById: string | null;
  latestChangeId: string | null;
  passReason: PassReason | null;
  hasPassNote: boolean;
  leadManagerId: string | null;
  scoreTotal: number;
  scores: CategoryScores;
  scoreSource: AssessmentSource;
  missingCategories: Category[];
  summary: string;
  summarySource: AssessmentSource;
  strengths: string[];
  risks: string[];
  currency: string;
  askAmount: number | null;
  roundSize: number | null;
  monthlyRevenue: number | null;
  monthlyGrowthPercent: number | null;
  customerCount: number | null;
  runwayMonths: number | null;
  teamNames: string[];
  thesisFit: ThesisFit | null;
  isPrivate: boolean;
  previousDecision: Stage | null;
  documentCount: number;
  commentCount: number;
  likerIds: string[];
  openRequestName: string | null;
  pitchDurationSec: number | null;
  lastActivityAt: string;
  createdAt: string;
  facts: ApplicationFacts;
  explanation: CategoryExplanation[];
  documents: DocumentItem[];
  extraFields: ExtraField[];
  source: ApplicationSource;
  contactEmail: string | null;
  contactName: string | null;
  passNote: string | null;
  percentile: number | null;
  previousScoreTotal: number | null;
  scoreChangedAt: string | null;
  updatedAt: string;
};
export type StageUpdate = {
  stage: Stage;
  expectedStage: Stage;
  changeId: string;
};
export type PassReasonUpdate = {
  passReason: PassReason | null;
};
export type CountryOption = {
  code: string;
  name: string;
};
export type CurrencyOption = {
  code: string;
  name: string;
};
export type FactOptions = {
  sectors: string[];
  countries: CountryOption[];
  currencies: CurrencyOption[];
};
export type CodeRequest = {
  email: string;
};
export type TokenPair = {
  accessToken: string;
  refreshToken: string;
};
export type CodeSignInRequest = {
  email: string;
  deviceName?: string;
  /** Becomes the user's time zone at the first sign-in. */
  timeZone?: string | null;
  code: string;
};
export type PasswordSignInRequest = {
  email: string;
  deviceName?: string;
  /** Becomes the user's time zone at the first sign-in. */
  timeZone?: string | null;
  password: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type StageTotal = {
  stage: Stage;
  currency: string;
  applicationCount: number;
  askTotal: number;
};
export type OwnStageChange = {
  id: string;
  applicationId: string;
  fromStage: Stage;
  toStage: Stage;
  createdAt: string;
};
export type BoardSummary = {
  totals: StageTotal[];
  ownChanges: OwnStageChange[];
};
export type FilterOptions = {
  sectors: string[];
  countries: CountryOption[];
};
export type DocumentStatus = 'requested' | 'uploaded' | 'accepted';
export type BriefRequest = {
  id: string;
  name: string;
  status: DocumentStatus;
};
export type BriefComment = {
  id: string;
  authorId: string;
  text: string;
  createdAt: string;
};
export type PreviousMeeting = {
  id: string;
  title: string;
  startAt: string;
  notes: string;
};
export type PreviousRecording = {
  id: string;
  title: string;
  startedAt: string;
  isDraft: boolean;
  summary: RecordingSummary;
};
export type MeetingBrief = {
  summary: string;
  scoreTotal: number;
  previousScoreTotal: number | null;
  scoreChangedAt: string | null;
  risks: string[];
  openRequests: BriefRequest[];
  comments: BriefComment[];
  previousMeeting: PreviousMeeting | null;
  previousRecording: PreviousRecording | null;
};
export type CalendarFeedLink = {
  url: string | null;
};
export type MessageKind = 'text' | 'file' | 'voice';
export type MessageImage = {
  url: string;
  aspectRatio: number;
};
export type MessageVoice = {
  url: string;
  durationSec: number;
  levels: number[];
};
export type MessageItem = {
  id: string;
  applicationId: string;
  sequence: number;
  senderId: string;
  senderName: string;
  isFromFounder: boolean;
  kind: MessageKind;
  body: string;
  file: FileLink | null;
  image: MessageImage | null;
  voice: MessageVoice | null;
  readBy: string[];
  isRead: boolean;
  createdAt: string;
};
export type ThreadSummary = {
  id: string;
  title: string;
  logoUrl: string | null;
  applicationName: string;
  contactName: string | null;
  previewMessage: MessageItem | null;
  unreadCount: number;
};
export type ThreadPage = {
  items: ThreadSummary[];
  nextCursor: string | null;
};
export type ChatSearchResults = {
  nameMatches: ThreadSummary[];
  messageMatches: ThreadSummary[];
};
export type UnreadMessageCount = {
  count: number;
};
export type ThreadStatus = 'open' | 'awaiting_fund' | 'founder_not_invited';
export type ThreadDetail = {
  id: string;
  title: string;
  logoUrl: string | null;
  applicationName: string;
  contactName: string | null;
  previewMessage: MessageItem | null;
  unreadCount: number;
  status: ThreadStatus;
  participantNames: string[];
  firstUnreadSequence: number | null;
};
export type MessagePage = {
  items: MessageItem[];
  nextCursor: string | null;
};
export type UploadMessageContent = {
  kind: 'file' | 'voice';
  uploadId: string;
};
export type TextMessageContent = {
  kind: 'text';
  body: string;
};
export type MessageCreate = {
  id: string;
  content:
    | ({
        kind: 'file';
      } & UploadMessageContent)
    | ({
        kind: 'text';
      } & TextMessageContent)
    | ({
        kind: 'voice';
      } & UploadMessageContent);
};
export type MessageReadMarks = {
  messageIds: string[];
};
export type CommentPage = {
  items: CommentItem[];
  nextCursor: string | null;
  totalCount: number;
};
export type CommentCreate = {
  text: string;
  id: string;
  applicationId: string;
};
export type CommentUpdate = {
  text: string;
};
export type LikeItem = {
  applicationId: string;
  userId: string;
  createdAt: string;
};
export type LikePage = {
  items: LikeItem[];
  nextCursor: string | null;
};
export type LikeCreate = {
  applicationId: string;
};
export type ExchangeRateTable = {
  rateDate: string | null;
  validUntil: string | null;
  rates: {
    [key: string]: number;
  };
};
export type LeadUpdate = {
  leadManagerId: string | null;
};
export type MetricForm = {
  label?: string;
  value?: string;
};
export type TeamMemberForm = {
  name?: string;
  role?: string;
  isFullTime?: boolean;
  isTechnical?: boolean;
  hasFoundedBefore?: boolean;
  experienceYears?: string;
};
export type FactsForm = {
  name?: string;
  website?: string;
  description?: string;
  problem?: string;
  market?: string;
  businessModel?: string;
  advantage?: string;
  useOfFunds?: string;
  sector?: string;
  round?: string;
  country?: string;
  city?: string;
  currency?: string;
  askAmount?: string;
  roundSize?: string;
  monthlyRevenue?: string;
  monthlyGrowthPercent?: string;
  customerCount?: string;
  runwayMonths?: string;
  productStage?: string;
  demoUrl?: string;
  metrics?: MetricForm[];
  team?: TeamMemberForm[];
};
export type DealCreate = {
  logoUploadId?: string | null;
  facts: FactsForm;
  contactName?: string | null;
  contactEmail?: string | null;
  id: string;
};
export type MetricForm2 = {
  label: string;
  value: string;
};
export type TeamMemberForm2 = {
  name: string;
  role: string;
  isFullTime: boolean;
  isTechnical: boolean;
  hasFoundedBefore: boolean;
  experienceYears: string;
};
export type FactsForm2 = {
  name: string;
  website: string;
  description: string;
  problem: string;
  market: string;
  businessModel: string;
  advantage: string;
  useOfFunds: string;
  sector: string;
  round: string;
  country: string;
  city: string;
  currency: string;
  askAmount: string;
  roundSize: string;
  monthlyRevenue: string;
  monthlyGrowthPercent: string;
  customerCount: string;
  runwayMonths: string;
  productStage: string;
  demoUrl: string;
  metrics: MetricForm2[];
  team: TeamMemberForm2[];
};
export type PrivateDeal = {
  facts: FactsForm2;
  logoUrl: string | null;
  contactName: string | null;
  contactEmail: string | null;
  stage: Stage;
};
export type DealUpdate = {
  logoUploadId?: string | null;
  facts: FactsForm;
  contactName?: string | null;
  contactEmail?: string | null;
};
export type DealInvitation = {
  contactEmail: string;
  contactName?: string | null;
};
export type FundDocumentCreate = {
  uploadId: string;
  kind: DocumentKind;
};
export type DocumentRequestItem = {
  id: string;
  applicationId: string;
  name: string;
  note: string | null;
  dueDate: string | null;
  kind: DocumentKind;
  status: DocumentStatus;
  reviewNote: string | null;
  file: FileLink | null;
  createdAt: string;
  requestedBy: string;
};
export type DocumentRequestPage = {
  items: DocumentRequestItem[];
  nextCursor: string | null;
};
export type DocumentRequestCreate = {
  id?: string;
  applicationId: string;
  name: string;
  note?: string | null;
  dueDate?: string | null;
};
export type DocumentReview = {
  note: string;
};
export type FounderDocumentRequest = {
  id: string;
  applicationId: string;
  name: string;
  note: string | null;
  dueDate: string | null;
  kind: DocumentKind;
  status: DocumentStatus;
  reviewNote: string | null;
  file: FileLink | null;
  createdAt: string;
};
export type FounderDocumentRequestPage = {
  items: FounderDocumentRequest[];
  nextCursor: string | null;
};
export type RequestedFileUpload = {
  uploadId: string;
};
export type ExportState = 'pending' | 'ready' | 'failed';
export type ExportStatus = {
  id: string;
  state: ExportState;
  file: FileLink | null;
};
export type ExportFormat = 'csv' | 'xlsx';
export type ExportCreate = {
  format: ExportFormat;
};
export type PitchPlayback = {
  playlistUrl: string;
  posterUrl: string;
  durationSec: number;
};
export type PitchFeedItem = {
  application: ApplicationCard;
  playback: PitchPlayback;
  type: 'pitch';
  id: string;
  createdAt: string;
};
export type FeedComment = {
  id: string;
  authorId: string;
  text: string;
  createdAt: string;
};
export type ActivityFeedItem = {
  type: 'activity';
  id: string;
  createdAt: string;
  application: ApplicationCard;
  latestComments: FeedComment[];
};
export type NewsFeedItem = {
  type: 'news';
  id: string;
  createdAt: string;
  authorId: string;
  title: string;
  text: string;
  linkUrl: string | null;
};
export type FeedPage = {
  items: (PitchFeedItem | ActivityFeedItem | NewsFeedItem)[];
  nextCursor: string | null;
};
export type NewsPostCreate = {
  id: string;
  title: string;
  text: string;
  linkUrl?: string | null;
};
export type PublicFund = {
  id: string;
  name: string;
  logoUrl: string | null;
};
export type ScoreGoal = {
  stepCount: number;
  scoreTotal: number;
};
export type FounderApplicationSummary = {
  id: string;
  name: string;
  startupId: string;
  fund: PublicFund;
  stage: Stage;
  isDecided: boolean;
  scoreTotal: number;
  scores: CategoryScores;
  goal: ScoreGoal | null;
  passNote: string | null;
  documentRequests: FounderDocumentRequest[];
  createdAt: string;
};
export type FounderApplicationPage = {
  items: FounderApplicationSummary[];
  nextCursor: string | null;
};
export type PlanStep = {
  id: string;
  text: string;
  category: Category;
  order: number;
  done: boolean;
  isSatisfied: boolean;
  points: number | null;
  maxPoints: number | null;
  field: string | null;
  documentKind: DocumentKind | null;
};
export type FounderDocument = {
  id: string;
  kind: DocumentKind;
  file: FileLink;
  isBeingRead: boolean;
};
export type InvestmentManager = {
  name: string;
  photoUrl: string | null;
};
export type FounderApplicationDetail = {
  facts: FactsForm2;
  logoUrl: string | null;
  id: string;
  name: string;
  startupId: string;
  fund: PublicFund;
  stage: Stage;
  isDecided: boolean;
  scoreTotal: number;
  scores: CategoryScores;
  goal: ScoreGoal | null;
  passNote: string | null;
  documentRequests: FounderDocumentRequest[];
  createdAt: string;
  hasPlatformScore: boolean;
  missingCategories: Category[];
  explanation: CategoryExplanation[];
  steps: PlanStep[];
  documents: FounderDocument[];
  investmentManager: InvestmentManager | null;
};
export type FounderApplicationCreate = {
  logoUploadId?: string | null;
  facts: FactsForm;
  fundLink: string;
  sourceApplicationId: string;
  id: string;
  documentIds: string[];
};
export type FactsEdit = {
  logoUploadId?: string | null;
  facts: FactsForm;
};
export type StepUpdate = {
  done: boolean;
};
export type FounderDocumentCreate = {
  uploadId: string;
  kind: DocumentKind;
};
export type CoFounder = {
  email: string;
  name: string;
  photoUrl: string | null;
  hasSignedIn: boolean;
};
export type StartupTeam = {
  id: string;
  name: string;
  fundNames: string[];
  founders: CoFounder[];
};
export type StartupTeamPage = {
  items: StartupTeam[];
  nextCursor: string | null;
};
export type CoFounderInvitation = {
  email: string;
  name?: string | null;
};
export type Thesis = {
  sectors: string[];
  rounds: Round[];
  countries: string[];
  minCheque: number | null;
  maxCheque: number | null;
};
export type Member = {
  id: string;
  name: string;
  email: string | null;
  role: Role;
  isAdmin: boolean;
  photoUrl: string | null;
  status: 'invited' | 'active' | 'removed';
};
export type FundProfile = {
  id: string;
  name: string;
  slug: string;
  logoUrl: string | null;
  formUrl: string;
  currency: string;
  thesis: Thesis;
  adminIds: string[];
  members: Member[];
};
export type FundProfileUpdate = {
  logoUploadId?: string | null;
  name: string;
  currency: string;
  sectors: string[];
  rounds: Round[];
  countries: string[];
  minCheque: string;
  maxCheque: string;
};
export type Health = {
  status: 'ok';
};
export type CodePage =
  | 'windows-1252'
  | 'windows-1250'
  | 'windows-1254'
  | 'mac-roman'
  | 'windows-1255'
  | 'windows-1251'
  | 'windows-1253'
  | 'windows-1257'
  | 'windows-1256'
  | 'iso-8859-2'
  | 'cp850'
  | 'cp932'
  | 'cp949'
  | 'gb18030'
  | 'big5hkscs';
export type ImportState =
  | 'analyzing'
  | 'analyzed'
  | 'previewing'
  | 'previewed'
  | 'importing'
  | 'imported'
  | 'undoing'
  | 'undone'
  | 'failed';
export type ImportFailure = {
  code: string;
  details: {
    [key: string]: string;
  };
};
export type ImportSummary = {
  id: string;
  createdAt: string;
  fileName: string;
  sheetName: string | null;
  encoding: CodePage | null;
  state: ImportState;
  failure: ImportFailure | null;
  rowCount: number;
  processedCount: number;
  createdCount: number;
  duplicateCount: number;
  skippedCount: number;
  problemRowCount: number;
  removedCount: number;
};
export type ImportPage = {
  items: ImportSummary[];
  nextCursor: string | null;
};
export type PreviewApplication = {
  id: string;
  name: string;
  sector: string | null;
  round: Round | null;
  stage: Stage;
  askAmount: number | null;
  currency: string;
  scoreTotal: number;
  createdAt: string;
};
export type RowOutcome = 'created' | 'duplicate' | 'skipped';
export type CellProblem = {
  column: string;
  value: string;
  message: string;
};
export type RowReport = {
  rowNumber: number;
  name: string;
  outcome: RowOutcome;
  applicationId: string | null;
  problems: CellProblem[];
};
export type ImportPreview = {
  createdCount: number;
  duplicateCount: number;
  skippedCount: number;
  problemRowCount: number;
  applications: PreviewApplication[];
  problemRows: RowReport[];
};
export type ImportDetail = {
  id: string;
  createdAt: string;
  fileName: string;
  sheetName: string | null;
  encoding: CodePage | null;
  state: ImportState;
  failure: ImportFailure | null;
  rowCount: number;
  processedCount: number;
  createdCount: number;
  duplicateCount: number;
  skippedCount: number;
  problemRowCount: number;
  removedCount: number;
  preview: ImportPreview | null;
};
export type ImportCreate = {
  uploadId: string;
};
export type ColumnValue = {
  text: string;
  rowCount: number;
  stage: Stage | null;
  leadManagerId: string | null;
};
export type ColumnAnalysis = {
  label: string;
  examples: string[];
  values: ColumnValue[];
  ambiguousDate: string | null;
  ambiguousNumber: string | null;
};
export type EncodingChoice = {
  encoding: CodePage;
  examples: string[];
};
export type TableAnalysis = {
  columns: ColumnAnalysis[];
  sheetNames: string[];
  encodingChoices: EncodingChoice[];
};
export type ImportField =
  | 'name'
  | 'website'
  | 'stage'
  | 'lead_manager_id'
  | 'created_at'
  | 'sector'
  | 'round'
  | 'ask_amount'
  | 'round_size'
  | 'currency'
  | 'country'
  | 'city'
  | 'location'
  | 'contact_name'
  | 'contact_email'
  | 'description'
  | 'problem'
  | 'market'
  | 'business_model'
  | 'advantage'
  | 'use_of_funds'
  | 'monthly_revenue'
  | 'monthly_growth_percent'
  | 'customer_count'
  | 'runway_months'
  | 'product_stage'
  | 'demo_url'
  | 'team'
  | 'metrics'
  | 'pass_reason'
  | 'scores'
  | 'score_total'
  | 'summary'
  | 'strengths'
  | 'risks'
  | 'extra'
  | 'ignored';
export type ColumnOptions = {
  field: ImportField;
  dateOrder: ('day_first' | 'month_first' | 'year_first') | null;
  decimalMark: ('.' | ',') | null;
};
export type ImportOptions = {
  columns: ColumnOptions[];
  stageByValue: {
    [key: string]: Stage;
  };
  leadByValue: {
    [key: string]: string | null;
  };
  defaultCurrency: string;
  defaultStage: Stage;
};
export type ImportMapping = {
  analysis: TableAnalysis;
  options: ImportOptions;
};
export type ImportSheetUpdate = {
  sheetName: string;
};
export type ImportEncodingUpdate = {
  encoding: CodePage;
};
export type RowReportPage = {
  items: RowReport[];
  nextCursor: string | null;
};
export type UploadStatus = {
  id: string;
  uploadUrl: string;
  offset: number;
  sizeBytes: number;
};
export type FilePurpose = 'image' | 'document' | 'voice_note' | 'recording' | 'spreadsheet';
export type UploadCreate = {
  id: string;
  purpose: FilePurpose;
  name: string;
  contentType: string;
  sizeBytes: number;
};
export type BodyAppendUploadChunk = {
  offset: number;
  chunk: Blob;
};
export type MeetingApplication = {
  id: string;
  name: string;
  logoUrl: string | null;
};
export type Frequency = 'weekly' | 'biweekly' | 'monthly';
export type Recurrence = {
  frequency: Frequency;
  untilDate: string;
};
export type MeetingItem = {
  id: string;
  version: number;
  fundId: string;
  title: string;
  startAt: string;
  durationMin: number;
  timeZone: string;
  applicationId: string | null;
  application: MeetingApplication | null;
  organizerId: string;
  attendeeIds: string[];
  invitesFounders: boolean;
  location: string;
  notes: string;
  reminderMin: number | null;
  seriesId: string | null;
  occurrenceIndex: number;
  recurrence: Recurrence | null;
  isCancelled: boolean;
};
export type MeetingPage = {
  items: MeetingItem[];
  nextCursor: string | null;
};
export type MeetingCreate = {
  id?: string;
  title: string;
  startAt: string;
  durationMin: number;
  timeZone?: string | null;
  recurrence?: Recurrence | null;
  applicationId?: string | null;
  attendeeIds?: string[] | null;
  invitesFounders?: boolean;
  location?: string;
  notes?: string;
  reminderMin?: number | null;
};
export type SeriesScope = 'single' | 'following';
export type MeetingUpdate = {
  changeId: string;
  baseVersion: number;
  scope?: SeriesScope;
  title?: string | null;
  startAt?: string | null;
  durationMin?: number | null;
  applicationId?: string | null;
  attendeeIds?: string[] | null;
  invitesFounders?: boolean | null;
  location?: string | null;
  notes?: string | null;
  reminderMin?: number | null;
  recurrence?: Recurrence | null;
};
export type MeetingChangeRequest = {
  changeId: string;
  baseVersion: number;
  scope?: SeriesScope;
};
export type NotificationKind =
  | 'new_application'
  | 'mention'
  | 'lead_assigned'
  | 'status_changed'
  | 'document'
  | 'message'
  | 'meeting'
  | 'recording'
  | 'pitch';
export type NotificationItem = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  linkPath: string;
  createdAt: string;
  readAt: string | null;
};
export type NotificationPage = {
  items: NotificationItem[];
  nextCursor: string | null;
};
export type UnreadNotificationCount = {
  count: number;
};
export type NotificationReadMarks = {
  notificationIds: string[];
};
export type PassNoteCreate = {
  text: string;
};
export type PitchTopic = 'name' | 'description' | 'traction' | 'team' | 'ask';
export type PitchAttemptKind = 'free' | 'credit' | 'payment_required';
export type PitchApplication = {
  id: string;
  startupId: string;
  name: string;
  fundName: string;
  fundLogoUrl: string | null;
  isPassed: boolean;
  askAmount: number | null;
  currency: string;
  website: string | null;
  logoUrl: string | null;
  missingTopics: PitchTopic[];
  undrawableTopics: PitchTopic[];
  nextAttempt: PitchAttemptKind;
};
export type PitchOptions = {
  applications: PitchApplication[];
  paidPitchUrl: string | null;
  supportEmail: string | null;
};
export type PitchState = 'queued' | 'generating' | 'ready' | 'failed' | 'published';
export type PitchStep = 'website' | 'storyboard' | 'render' | 'verify';
export type PitchFailure =
  'consent_withdrawn' | 'invalid_duration' | 'interrupted' | 'render_failed';
export type FounderPitch = {
  id: string;
  startupId: string;
  applicationId: string | null;
  name: string;
  attemptNo: number;
  state: PitchState;
  step: PitchStep | null;
  renderProgress: number;
  error: PitchFailure | null;
  isWebsiteUsed: boolean;
  askAmount: number | null;
  currency: string;
  durationSec: number | null;
  playback: PitchPlayback | null;
  publishedApplicationIds: string[];
  createdAt: string;
};
export type FounderPitchPage = {
  items: FounderPitch[];
  nextCursor: string | null;
};
export type PitchCreate = {
  applicationId: string;
  website: string;
  logoUploadId?: string | null;
};
export type PitchPublicationUpdate = {
  applicationIds: string[];
};
export type PublishedPitch = {
  application: ApplicationCard;
  playback: PitchPlayback;
};
export type ApiKeyItem = {
  id: string;
  name: string;
  secretSuffix: string;
  createdAt: string;
  lastUsedAt: string | null;
};
export type ApiKeyPage = {
  items: ApiKeyItem[];
  nextCursor: string | null;
};
export type CreatedApiKey = {
  id: string;
  secret: string;
};
export type ApiKeyCreate = {
  name: string;
};
export type PlatformApplicationResult = {
  id: string;
  externalId: string;
  contactEmail: string | null;
  stage: Stage;
  scoreTotal: number;
  scores: CategoryScores;
};
export type TeamMember2 = {
  name: string;
  role?: string | null;
  isFullTime?: boolean;
  isTechnical?: boolean;
  hasFoundedBefore?: boolean;
  experienceYears?: number | null;
};
export type PlatformApplication = {
  scores?: CategoryScores | null;
  scoreTotal?: number | null;
  summary?: string | null;
  strengths?: string[] | null;
  risks?: string[] | null;
  name: string;
  website?: string | null;
  description?: string | null;
  problem?: string | null;
  market?: string | null;
  businessModel?: string | null;
  advantage?: string | null;
  useOfFunds?: string | null;
  sector?: string | null;
  round?: Round | null;
  country?: string | null;
  city?: string | null;
  currency?: string;
  askAmount?: number | null;
  roundSize?: number | null;
  monthlyRevenue?: number | null;
  monthlyGrowthPercent?: number | null;
  customerCount?: number | null;
  runwayMonths?: number | null;
  productStage?: ProductStage | null;
  demoUrl?: string | null;
  metrics?: Metric[];
  team?: TeamMember2[];
  contactEmail?: string | null;
  contactName?: string | null;
};
export type AccessChangedEvent = {
  type: 'access.changed';
};
export type AgentActionUpdatedEvent = {
  type: 'agent.action.updated';
  run: AgentRun;
};
export type AgentRunDoneEvent = {
  type: 'agent.run.done';
  run: AgentRun;
};
export type AgentRunsDeletedEvent = {
  type: 'agent.runs.deleted';
  conversationId: string;
  runIds: string[];
};
export type AgentThreadUpdatedEvent = {
  type: 'agent.thread.updated';
  run: AgentRun;
};
export type AiSummaryUpdatedEvent = {
  type: 'summary.updated';
};
export type ApplicationUpdatedEvent = {
  type: 'application.updated';
  application: ApplicationCard;
};
export type ApplicationsInvalidatedEvent = {
  type: 'applications.invalidated';
};
export type ConnectionReadyEvent = {
  type: 'connection.ready';
};
export type DocumentRequestsChangedEvent = {
  type: 'document_requests.changed';
};
export type FounderApplicationUpdatedEvent = {
  type: 'founder.application.updated';
  applicationId: string;
};
export type FounderMeetingsChangedEvent = {
  type: 'founder.meetings.changed';
};
export type FundUpdatedEvent = {
  type: 'fund.updated';
};
export type HeartbeatEvent = {
  type: 'connection.heartbeat';
};
export type MeetingsChangedEvent = {
  type: 'meetings.changed';
};
export type MessageCreatedEvent = {
  type: 'message.created';
  message: MessageItem;
};
export type MessageReadEvent = {
  type: 'message.read';
  applicationId: string;
  messageIds: string[];
  readerId: string;
  isReaderFounder: boolean;
};
export type NewsChangedEvent = {
  type: 'news.changed';
};
export type NotificationCreatedEvent = {
  type: 'notification.created';
  notification: NotificationItem;
};
export type NotificationsReadEvent = {
  type: 'notifications.read';
};
export type PitchCreditGrantedEvent = {
  type: 'pitch.credit.granted';
};
export type PitchPublicationChangedEvent = {
  type: 'pitch.publication.changed';
};
export type PitchStateEvent = {
  type: 'pitch.state';
  pitchId: string;
  state: PitchState;
};
export type ProfileUpdatedEvent = {
  type: 'profile.updated';
};
export type RecordingDeletedEvent = {
  type: 'recording.deleted';
  recordingId: string;
};
export type RecordingProgressEvent = {
  type: 'recording.progress';
  recordingId: string;
  meetingId: string | null;
  progress: number;
};
export type RecordingState = 'processing' | 'untranscribed' | 'ready' | 'failed';
export type RecordingStateEvent = {
  type: 'meeting.state';
  recordingId: string;
  meetingId: string | null;
  state: RecordingState;
};
export type RealtimeEvent =
  | AccessChangedEvent
  | AgentActionUpdatedEvent
  | AgentRunDoneEvent
  | AgentRunsDeletedEvent
  | AgentThreadUpdatedEvent
  | AiSummaryUpdatedEvent
  | ApplicationUpdatedEvent
  | ApplicationsInvalidatedEvent
  | ConnectionReadyEvent
  | DocumentRequestsChangedEvent
  | FounderApplicationUpdatedEvent
  | FounderMeetingsChangedEvent
  | FundUpdatedEvent
  | HeartbeatEvent
  | MeetingsChangedEvent
  | MessageCreatedEvent
  | MessageReadEvent
  | NewsChangedEvent
  | NotificationCreatedEvent
  | NotificationsReadEvent
  | PitchCreditGrantedEvent
  | PitchPublicationChangedEvent
  | PitchStateEvent
  | ProfileUpdatedEvent
  | RecordingDeletedEvent
  | RecordingProgressEvent
  | RecordingStateEvent;
export type RecordingItem = {
  id: string;
  title: string;
  authorId: string;
  meetingId: string | null;
  applicationName: string | null;
  logoUrl: string | null;
  startedAt: string;
  durationSec: number;
  state: RecordingState;
  progress: number;
};
export type RecordingPage = {
  items: RecordingItem[];
  nextCursor: string | null;
};
export type RecordingFailure =
  'audio_unreadable' | 'audio_too_long' | 'transcription_unavailable' | 'attempts_exhausted';
export type RecordingDetail = {
  id: string;
  title: string;
  authorId: string;
  meetingId: string | null;
  applicationName: string | null;
  logoUrl: string | null;
  startedAt: string;
  durationSec: number;
  state: RecordingState;
  progress: number;
  application: ApplicationCard | null;
  notes: string;
  failure: RecordingFailure | null;
  playbackUrl: string | null;
  levels: number[];
  unreadableSegmentCount: number;
  isDraft: boolean;
  summary: RecordingSummary | null;
  canDelete: boolean;
};
export type RecordingCreate = {
  id: string;
  uploadIds: string[];
  startedAt: string;
  durationSec: number;
  title?: string | null;
  meetingId?: string | null;
  applicationId?: string | null;
};
export type RecordingCounts = {
  processingCount: number;
};
export type RecordingUpdate = {
  title?: string | null;
  applicationId?: string | null;
};
export type RecordingTranscript = {
  lines: TimedText[];
};
export type RecordingNotesUpdate = {
  notes: string;
  expectedNotes: string;
};
export type WorkingHours = {
  weekdays: number[];
  startMinute: number;
  endMinute: number;
};
export type BusyAttendee = {
  userId: string;
  busyUntil: string;
};
export type OccurrenceConflict = {
  startAt: string;
  busyUserIds: string[];
};
export type Availability = {
  busyAttendees: BusyAttendee[];
  offHoursUserIds: string[];
  suggestions: string[];
  laterConflicts: OccurrenceConflict[];
};
export type FreeTimes = {
  starts: string[];
};
export type ProposalItem = {
  id: string;
  title: string;
  durationMin: number;
  openSlots: string[];
};
export type OpenProposal = {
  proposal: ProposalItem | null;
};
export type ProposalCreate = {
  id: string;
  title: string;
  durationMin: number;
  attendeeIds: string[];
  location?: string;
  slots: string[];
};
export type FounderMeeting = {
  id: string;
  applicationId: string;
  title: string;
  startAt: string;
  durationMin: number;
  location: string;
};
export type FounderProposal = {
  id: string;
  title: string;
  durationMin: number;
  openSlots: string[];
  applicationId: string;
};
export type FounderSchedule = {
  meetings: FounderMeeting[];
  proposals: FounderProposal[];
};
export type SlotChoice = {
  startAt: string;
};
export type SearchResults = {
  items: ApplicationCard[];
  hasMore: boolean;
  isApproximate: boolean;
};
export type AiSummaryStatus = {
  isAvailable: boolean;
  isPending: boolean;
  errorCode: string | null;
};
export type MemberInvitation = {
  email: string;
  role: 'manager' | 'director' | 'admin';
  name?: string | null;
};
export type MemberUpdate = {
  role: 'manager' | 'director' | 'admin';
  isAdmin?: boolean;
};
export type TodayCounts = {
  arrivalCount: number;
  dayEndsAt: string;
  documentCount: number;
};
export const {
  useUpdatePhotoMutation,
  useSendPasswordCodeMutation,
  useUpdatePasswordMutation,
  useListDevicesQuery,
  useLazyListDevicesQuery,
  useRevokeDeviceMutation,
  useDeleteAccountMutation,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
  useListActivityQuery,
  useLazyListActivityQuery,
  useCreateAgentRunMutation,
  useListAgentRunsQuery,
  useLazyListAgentRunsQuery,
  useCancelActiveAgentRunsMutation,
  useGetAgentRunQuery,
  useLazyGetAgentRunQuery,
  useCancelAgentRunMutation,
  useConfirmAgentActionMutation,
  useRejectAgentActionMutation,
  useListAgentConversationsQuery,
  useLazyListAgentConversationsQuery,
  useDeleteAgentConversationMutation,
  useGetAnalyticsQuery,
  useLazyGetAnalyticsQuery,
  useListApplicationsQuery,
  useLazyListApplicationsQuery,
  useGetApplicationQuery,
  useLazyGetApplicationQuery,
  useUpdateStageMutation,
  useDeleteApplicationMutation,
  useUndoStageChangeMutation,
  useSetPassReasonMutation,
  useGetFactOptionsQuery,
  useLazyGetFactOptionsQuery,
  useSendSignInCodeMutation,
  useSignInWithCodeMutation,
  useSignInWithPasswordMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useGetBoardSummaryQuery,
  useLazyGetBoardSummaryQuery,
  useGetFilterOptionsQuery,
  useLazyGetFilterOptionsQuery,
  useGetMeetingBriefQuery,
  useLazyGetMeetingBriefQuery,
  useGetCalendarFeedLinkQuery,
  useLazyGetCalendarFeedLinkQuery,
  useCreateCalendarFeedLinkMutation,
  useRevokeCalendarFeedLinkMutation,
  useListChatThreadsQuery,
  useLazyListChatThreadsQuery,
  useSearchChatsQuery,
  useLazySearchChatsQuery,
  useCountUnreadMessagesQuery,
  useLazyCountUnreadMessagesQuery,
  useGetChatThreadQuery,
  useLazyGetChatThreadQuery,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useSendMessageMutation,
  useMarkMessagesReadMutation,
  useListCommentsQuery,
  useLazyListCommentsQuery,
  useCreateCommentMutation,
  useUpdateCommentMutation,
  useDeleteCommentMutation,
  useListLikesQuery,
  useLazyListLikesQuery,
  useAddLikeMutation,
  useRemoveLikeMutation,
  useGetExchangeRatesQuery,
  useLazyGetExchangeRatesQuery,
  useSetLeadMutation,
  useCreateDealMutation,
  useSearchDuplicateDealsQuery,
  useLazySearchDuplicateDealsQuery,
  useGetPrivateDealQuery,
  useLazyGetPrivateDealQuery,
  useUpdateDealMutation,
  useInviteFounderMutation,
  useAttachFundDocumentMutation,
  useDeleteFundDocumentMutation,
  useListDocumentRequestsQuery,
  useLazyListDocumentRequestsQuery,
  useCreateDocumentRequestMutation,
  useAcceptDocumentRequestMutation,
  useReopenDocumentRequestMutation,
  useWithdrawDocumentRequestMutation,
  useListFounderDocumentRequestsQuery,
  useLazyListFounderDocumentRequestsQuery,
  useUploadRequestedDocumentMutation,
  useCreateExportMutation,
  useGetExportQuery,
  useLazyGetExportQuery,
  useListFeedQuery,
  useLazyListFeedQuery,
  useCreateNewsPostMutation,
  useDeleteNewsPostMutation,
  useSearchFundByLinkQuery,
  useLazySearchFundByLinkQuery,
  useListFounderApplicationsQuery,
  useLazyListFounderApplicationsQuery,
  useApplyToFundMutation,
  useGetFounderApplicationQuery,
  useLazyGetFounderApplicationQuery,
  useUpdateFounderApplicationMutation,
  useUpdatePlanStepMutation,
  useAddFounderDocumentMutation,
  useDeleteFounderDocumentMutation,
  useListFounderStartupsQuery,
  useLazyListFounderStartupsQuery,
  useInviteCoFounderMutation,
  useRemoveCoFounderMutation,
  useGetFundQuery,
  useLazyGetFundQuery,
  useUpdateFundMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useListImportsQuery,
  useLazyListImportsQuery,
  useCreateImportMutation,
  useGetImportQuery,
  useLazyGetImportQuery,
  useDiscardImportMutation,
  useGetImportMappingQuery,
  useLazyGetImportMappingQuery,
  useSelectImportSheetMutation,
  useSelectImportEncodingMutation,
  usePreviewImportMutation,
  useStartImportMutation,
  useUndoImportMutation,
  useListImportRowsQuery,
  useLazyListImportRowsQuery,
  useCreateUploadMutation,
  useAppendUploadChunkMutation,
  useCancelUploadMutation,
  useListMeetingsQuery,
  useLazyListMeetingsQuery,
  useCreateMeetingMutation,
  useListNextMeetingsQuery,
  useLazyListNextMeetingsQuery,
  useGetMeetingQuery,
  useLazyGetMeetingQuery,
  useUpdateMeetingMutation,
  useCancelMeetingMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useCountUnreadNotificationsQuery,
  useLazyCountUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
  useMarkAllNotificationsReadMutation,
  useSendPassNoteMutation,
  useGetPitchOptionsQuery,
  useLazyGetPitchOptionsQuery,
  useListPitchesQuery,
  useLazyListPitchesQuery,
  useCreatePitchMutation,
  usePublishPitchMutation,
  useUnpublishPitchMutation,
  useGetPublishedPitchQuery,
  useLazyGetPublishedPitchQuery,
  useListApiKeysQuery,
  useLazyListApiKeysQuery,
  useCreateApiKeyMutation,
  useRevokeApiKeyMutation,
  useUpsertPlatformApplicationMutation,
  useMarkHintSeenMutation,
  useDescribeSocketQuery,
  useLazyDescribeSocketQuery,
  useListRecordingsQuery,
  useLazyListRecordingsQuery,
  useCreateRecordingMutation,
  useCountRecordingsQuery,
  useLazyCountRecordingsQuery,
  useGetRecordingQuery,
  useLazyGetRecordingQuery,
  useUpdateRecordingMutation,
  useDeleteRecordingMutation,
  useGetTranscriptQuery,
  useLazyGetTranscriptQuery,
  useUpdateRecordingNotesMutation,
  useTranscribeRecordingMutation,
  useGetWorkingHoursQuery,
  useLazyGetWorkingHoursQuery,
  useSetWorkingHoursMutation,
  useListTimeZonesQuery,
  useLazyListTimeZonesQuery,
  useSearchAvailabilityQuery,
  useLazySearchAvailabilityQuery,
  useSearchFreeTimesQuery,
  useLazySearchFreeTimesQuery,
  useGetOpenProposalQuery,
  useLazyGetOpenProposalQuery,
  useCreateProposalMutation,
  useWithdrawProposalMutation,
  useGetFounderScheduleQuery,
  useLazyGetFounderScheduleQuery,
  usePickProposedTimeMutation,
  useSearchApplicationsQuery,
  useLazySearchApplicationsQuery,
  useGetAiSummaryStatusQuery,
  useLazyGetAiSummaryStatusQuery,
  useRequestAiSummaryMutation,
  useInviteMemberMutation,
  useResendInvitationMutation,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useGetTodayCountsQuery,
  useLazyGetTodayCountsQuery,
} = injectedRtkApi;
