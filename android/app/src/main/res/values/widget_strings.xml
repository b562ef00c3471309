<resources>
    <string name="widget_signed_out">Sign in to Dealwave</string>
    <string name="widget_founder">For fund members only</string>
    <string name="widget_outdated">Open Dealwave to update</string>

    <string name="widget_applications_title">Fresh applications</string>
    <string name="widget_applications_description">How many are waiting, and the top three by score.</string>
    <string name="widget_applications_count">%1$,d new</string>
    <string name="widget_applications_score">Score %1$d</string>
    <string name="widget_applications_empty">No new applications</string>

    <string name="widget_today_title">Fund today</string>
    <string name="widget_today_description">Your meetings today, and what is new.</string>
    <string name="widget_today_overflow">%1$d more · %2$s</string>
    <string name="widget_today_empty">No meetings left today</string>
    <string name="widget_today_new">New</string>
    <string name="widget_today_unread">Unread</string>
    <string name="widget_today_documents">Documents</string>

    <string name="widget_record_title">Record meeting</string>
    <string name="widget_record_description">Open the recorder with one tap.</string>

    <string name="widget_assistant_title">Ask the assistant</string>
    <string name="widget_assistant_description">Ask a question about your deal flow.</string>
</resources>
