<resources>
    <string name="app_name">Stublight</string>
    <string name="next_concert">Next show</string>
    <string name="add_concert">Add a show</string>
    <string name="search_concerts">Search</string>
    <string name="share_failed">Couldn\'t open that file in Stublight.</string>
    <string name="widget_description">Counts down to your next show.</string>

    <string-array name="next_concert_synonyms">
        <item>next concert</item>
        <item>my next concert</item>
        <item>next show</item>
        <item>my next show</item>
    </string-array>
    <string-array name="add_concert_synonyms">
        <item>add a concert</item>
        <item>add a show</item>
    </string-array>
</resources>
